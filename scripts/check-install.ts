// Installs the tarball and the git repository outside the checkout, and runs the demo from each.
import { deepStrictEqual } from 'node:assert';
import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { root } from './shell.ts';

const scratch = mkdtempSync(join(tmpdir(), 'campus-install-'));
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

async function check(name: string, source: string): Promise<void> {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', source);
  const demo = spawn(join(cwd, 'node_modules/.bin/campus-health'), ['demo'], {
    cwd,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    for await (const line of createInterface(demo.stdout)) {
      if (!line.startsWith('Ready: ')) continue;
      const paths = ['/', '/console', '/store', '/demo', '/healthz', '/api/openapi.json'];
      const statuses = await Promise.all(
        paths.map(async (path) => (await fetch(line.slice('Ready: '.length) + path)).status),
      );
      deepStrictEqual(
        statuses,
        paths.map(() => 200),
      );
      return console.log(`The ${name} installs and runs the demo.`);
    }
    throw new Error(`The demo from the ${name} did not start.`);
  } finally {
    demo.kill();
  }
}

try {
  npm(root, 'pack', '--pack-destination', scratch);
  await check('tarball', join(scratch, readdirSync(scratch)[0] ?? ''));
  const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: root, encoding: 'utf8' }).trim();
  await check('repository', `git+${pathToFileURL(root).href}#${commit}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
