import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const PACKS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets', 'packs');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const MIRROR_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.CONTENT_MIRROR_DIRECTORY ?? '../shared/content',
);
