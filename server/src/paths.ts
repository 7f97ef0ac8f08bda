import { fileURLToPath } from 'node:url';

// This file and the bundle, dist/cli.js, are equally deep, so the same paths serve both.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inServer('migrations');
export const ASSETS_DIR = inServer('assets');
export const WEB_APP_DIR = inServer('../mobile/dist/web');
