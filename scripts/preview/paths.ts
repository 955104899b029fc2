import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const METRO_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'dev/preview/metro.config.js');
export const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/public');
/** Output of `npm run dev:styles`. */
export const WATCHED_STYLES_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview-styles');
/** Output of `npm run preview:build`. */
export const STATIC_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');
