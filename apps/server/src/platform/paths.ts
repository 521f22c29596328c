import { basename, resolve } from 'node:path';

/** The release is one flat folder, `dist/server`; a checkout runs from source. */
const isBundled = import.meta.filename.endsWith('.js');
const packageRoot = resolve(import.meta.dirname, isBundled ? '../..' : '../../../..');

export const appBuildDir = resolve(packageRoot, 'dist/app');
export const consoleBuildDir = resolve(packageRoot, 'dist/console');

export const workerFile = (name: string): string =>
  resolve(import.meta.dirname, isBundled ? `${basename(name)}.worker.js` : `../${name}.worker.ts`);
