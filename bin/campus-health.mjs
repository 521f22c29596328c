#!/usr/bin/env node
// Plain JavaScript, since it may be started by a Node that cannot run the rest.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const NODE_VERSION = 24;
/** Earlier releases bundle an SQLite that lacks functions which the server uses. */
const OLDEST_NODE = '24.16';
const root = join(dirname(fileURLToPath(import.meta.url)), '..');
const isWindows = process.platform === 'win32';
const load = (path) => import(pathToFileURL(join(root, path)).href);

/** Output goes to standard error, which keeps a command's own output clean. */
function succeeds(command, args, cwd = root) {
  // An outer `npm install -g` or `npm pack --dry-run` must not steer this npm.
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(global|location|prefix|omit|dry_run|json)$/i.test(name),
  );
  return (
    spawnSync(command, args, {
      cwd,
      env: Object.fromEntries(inherited),
      stdio: ['ignore', 2, 2],
      shell: isWindows,
    }).status === 0
  );
}

function fail(message) {
  console.error(message);
  process.exit(1);
}

function newerNode() {
  const cache = join(
    process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'),
    'campus-health',
    `node-${NODE_VERSION}`,
  );
  const [conda, npm] = [join(cache, 'conda'), join(cache, 'npm')];
  const find = () =>
    [
      join(conda, 'bin/node'),
      join(conda, 'node.exe'),
      join(npm, 'node_modules/node/bin', isWindows ? 'node.exe' : 'node'),
    ].find(existsSync);
  console.error(
    `Campus Health needs Node ${OLDEST_NODE} or later and this is ${process.version}, so it uses its own copy in ${cache}.`,
  );
  if (!find()) {
    mkdirSync(npm, { recursive: true });
    if (
      !succeeds('micromamba', [
        'create',
        '-y',
        '-q',
        '-p',
        conda,
        '-c',
        'conda-forge',
        `nodejs=${NODE_VERSION}`,
      ])
    ) {
      writeFileSync(
        join(npm, 'package.json'),
        JSON.stringify({ private: true, allowScripts: { node: true } }),
      );
      succeeds('npm', ['install', `node@${NODE_VERSION}`], npm);
    }
  }
  const node = find();
  if (node && realpathSync(node) !== process.execPath) return node;
  return fail(`Node ${OLDEST_NODE} or later could not be installed. Install it yourself and run this again.`);
}

function continueUnder(node) {
  const env = { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH };
  const child = spawn(node, process.argv.slice(1), { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}

function installDependencies() {
  const stamp = join(root, 'node_modules/.campus-health');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error('Installing dependencies');
  const mode = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  if (!succeeds('npm', [...mode, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']))
    fail('The dependencies could not be installed.');
  writeFileSync(stamp, wanted);
}

const [command, ...args] = process.argv.slice(2);
if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) continueUnder(newerNode());
else if (!existsSync(join(root, 'apps/server'))) await load('dist/server/main.js');
else {
  installDependencies();
  if (command === 'task') await (await load('scripts/tasks.ts')).runTask(args);
  else {
    if (command === 'demo' || command === 'serve')
      await (await load('scripts/build.ts')).build(['app', 'console']);
    await load('apps/server/src/main.ts');
  }
}
