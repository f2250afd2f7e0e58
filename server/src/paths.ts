import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/server both lie two folders below the package root.
const fromPackageRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromPackageRoot('server/migrations');
export const BUILT_WEB_DIR = fromPackageRoot('dist/web');
