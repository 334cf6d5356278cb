import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are at the same depth, so one relative path serves both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
