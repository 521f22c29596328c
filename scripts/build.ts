import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { root, run } from './shell.ts';

const SHARED = ['package-lock.json', 'scripts/build.ts', 'packages/*/src/**'];

/** The server sends these in place of the files, to browsers that take them. */
async function precompress(folder: string): Promise<void> {
  await Promise.all(
    globSync('**/*.{js,css,html,wasm}', { cwd: folder })
      .filter((name) => statSync(join(folder, name)).isFile())
      .map(async (name) => {
        const bytes = await readFile(join(folder, name));
        await writeFile(join(folder, `${name}.br`), await promisify(brotliCompress)(bytes));
        await writeFile(join(folder, `${name}.gz`), await promisify(gzip)(bytes));
      }),
  );
}

async function buildApp(folder: string): Promise<void> {
  await run(['expo', 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: 'apps/mobile',
    aside: true,
  });
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{js,html,wasm,png,svg}', 'manifest.json'],
    globIgnores: [],
    swDest: join(folder, 'sw.js'),
    maximumFileSizeToCacheInBytes: 2 ** 23,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(api|console|store|demo|healthz|metrics|\.well-known)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  await precompress(folder);
}

async function buildConsole(folder: string): Promise<void> {
  await run(['vite', 'build', '--logLevel', 'warn', '--emptyOutDir', '--outDir', folder], {
    cwd: 'apps/console',
    aside: true,
  });
  await precompress(folder);
}

/** The release needs no other package, since Node does not strip types under `node_modules`. */
async function buildServer(outdir: string): Promise<void> {
  const entries = ['apps/server/src/main.ts', ...globSync('apps/server/src/**/*.worker.ts', { cwd: root })];
  await (
    await import('esbuild')
  ).build({
    absWorkingDir: root,
    entryPoints: Object.fromEntries(entries.map((path) => [basename(path, '.ts'), path])),
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    minify: true,
    keepNames: true,
    external: ['pg-native', '@aws-sdk/client-s3'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

const targets = {
  app: { make: buildApp, inputs: [...SHARED, 'apps/mobile/{src,public}/**', 'apps/mobile/*.config.*'] },
  console: { make: buildConsole, inputs: [...SHARED, 'apps/console/src/**', 'apps/console/*.{html,ts}'] },
  server: { make: buildServer, inputs: [...SHARED, 'apps/server/src/**'] },
};
export type Target = keyof typeof targets;

function fingerprint(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const path of globSync(patterns, { cwd: root }).sort()) {
    if (!path.includes('.test.') && statSync(join(root, path)).isFile())
      hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}

/** Builds those of the targets whose sources have changed. */
export async function build(names: Target[] = ['app', 'console', 'server']): Promise<void> {
  for (const name of names) {
    const folder = join(root, 'dist', name);
    const [stamp, wanted] = [join(folder, '.sources'), fingerprint(targets[name].inputs)];
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;
    console.error(`Building the ${name}`);
    rmSync(folder, { recursive: true, force: true });
    await targets[name].make(folder);
    writeFileSync(stamp, wanted);
  }
}
