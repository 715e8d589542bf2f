import { startWebApp } from '@/dev/launcher/web-app';

export default async function setUpWebApp() {
  const server = await startWebApp();
  process.env.APP_URL = server.url;
  return server.stop;
}
