import { CommandError, type Command } from './platform/command.ts';
import { restartWithSmallHeap } from './platform/heap.ts';

const commands: Record<string, { usage: string; load(): Promise<Command> }> = {
  demo: {
    usage: '[--empty]  Run a sample campus on this computer',
    load: () => import('./commands/demo.ts'),
  },
  inspect: {
    usage: 'FILE  Print what an import would take from a file',
    load: () => import('./commands/inspect.ts'),
  },
  'add-admin': {
    usage: 'ADDRESS  Make an admin, or let one who is locked out enrol again',
    load: () => import('./commands/add-admin.ts'),
  },
  backup: {
    usage: 'Write an encrypted backup of a SQLite campus',
    load: () => import('./commands/backup.ts'),
  },
  restore: {
    usage: 'FILE | --after-pg-restore [--register-lost]  Go back to a backup',
    load: () => import('./commands/restore.ts'),
  },
  check: {
    usage: 'Check that balances match the ledger and that stock adds up',
    load: () => import('./commands/check.ts'),
  },
  'move-database': {
    usage: 'URL  Copy a SQLite campus into an empty PostgreSQL database',
    load: () => import('./commands/move-database.ts'),
  },
  serve: { usage: 'Run a real campus', load: () => import('./commands/serve.ts') },
};

const [name = 'help', ...args] = process.argv.slice(2);
const command = Object.hasOwn(commands, name) ? commands[name] : undefined;

if (command && args.some((arg) => ['--help', '-h'].includes(arg))) {
  console.log(`campus-health ${name}  ${command.usage}`);
} else if (command) {
  if (name === 'serve') restartWithSmallHeap();
  try {
    await (await command.load()).run(args);
  } catch (error) {
    const isUsage =
      error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(error instanceof CommandError || isUsage ? error.message : error);
    process.exitCode = 1;
  }
} else {
  const isHelp = ['help', '--help', '-h'].includes(name);
  const lines = Object.entries(commands).map(
    ([commandName, { usage }]) => `  ${commandName.padEnd(14)} ${usage}`,
  );
  const text = [
    isHelp ? 'Usage: campus-health <command>' : `Unknown command "${name}". The commands are:`,
    ...lines,
  ];
  console[isHelp ? 'log' : 'error'](text.join('\n'));
  process.exitCode = isHelp ? 0 : 1;
}
