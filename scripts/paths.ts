import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const PACKS_DIRECTORY = path.join(ROOT_DIRECTORY, 'content/packs');
export const GENERATED_DIRECTORY = path.join(ROOT_DIRECTORY, 'content/generated');
