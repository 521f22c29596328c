const FLAG = '--max-semi-space-size';

/**
 * On a large machine V8 lets short-lived objects take over 100 MB, which buys this server no speed. Only a flag at
 * the start limits that, so the process starts over with it. Windows has no way to.
 */
export function restartWithSmallHeap(): void {
  const { execPath, execArgv, argv, env, platform } = process;
  if (platform === 'win32' || [...execArgv, env.NODE_OPTIONS].join().includes(FLAG)) return;
  process.execve?.(execPath, [execPath, `${FLAG}=16`, ...execArgv, ...argv.slice(1)], env);
}
