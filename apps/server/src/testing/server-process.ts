import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createApi, type Api } from '@campus/contract';
import type { Environment } from '../platform/config.ts';

const MAIN = join(import.meta.dirname, '../main.ts');

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a Node program that listens on PORT, and waits until it prints `Ready:`. */
export async function startProcess(args: string[], env: Environment): Promise<ServerProcess> {
  const PORT = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env, PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.startsWith('Ready:') && resolve());
    void exited.then(() => reject(new Error(`${args.join(' ')} ended before it was ready.`)));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** The real `serve` command, on loopback. */
export const startServe = (env: Environment, nodeOptions: string[] = []): Promise<ServerProcess> =>
  startProcess([...nodeOptions, MAIN, 'serve'], {
    ...env,
    HOST: '127.0.0.1',
  });

export const httpApi = (origin: string, token: string): Api =>
  createApi(({ url, headers, ...request }) =>
    fetch(origin + url, { ...request, headers: { ...headers, authorization: `Bearer ${token}` } }),
  );

/** Runs a command to its end. Rejects, with `code` and `stderr`, if it fails. */
export const runCommand = (
  env: Environment,
  ...args: string[]
): Promise<{ stdout: string; stderr: string }> =>
  promisify(execFile)(process.execPath, [MAIN, ...args], {
    env: { ...process.env, ...env },
    maxBuffer: 2 ** 26,
  });
