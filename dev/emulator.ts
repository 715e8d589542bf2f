export const PROJECT_ID = 'demo-verbena';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_PORTS = { app: 8081, functions: 5001, firestore: 8080 };
