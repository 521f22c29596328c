import { resolve } from 'node:path';

const packageRoot = resolve(import.meta.dirname, '../../../..');

export const appBuildDir = resolve(packageRoot, 'dist/app');
export const consoleBuildDir = resolve(packageRoot, 'dist/console');
