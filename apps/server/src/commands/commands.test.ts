import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../platform/config.ts';
import { testSettings } from '../testing/campus.ts';
import { realCampus } from '../testing/real-campus.ts';
import { freePort, runCommand } from '../testing/server-process.ts';

test.each([
  ['SMTP_URL', 'smtp://user:p@ss/word@127.0.0.1'],
  ['DATABASE_URL', 'postgres://user:12#ab@127.0.0.1/campus'],
  ['MAIL_FROM', 'Campus Health'],
  ['PUBLIC_URL', 'health.example.edu'],
  ['AI_TIMEOUT_SECONDS', '60'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused in one sentence', (name, value) => {
  expect(() => readConfig({ ...testSettings, [name]: value }, { demo: false })).toThrow(
    new RegExp(`:\\n  - ${name} must .+$`),
  );
});

test(
  'a setting that names something unusable is reported by name, with no stack',
  { timeout: 120_000 },
  async () => {
    const { env, command } = await realCampus('');
    const [file, elsewhere, closed] = [import.meta.filename, join(env.DATA_DIR, 'typo'), await freePort()];
    const refuses = (settings, args, cause) =>
      expect(runCommand({ ...env, ...settings }, ...args)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\\n$`)),
      });
    const added = await runCommand(
      { ...env, SMTP_URL: `smtp://127.0.0.1:${closed}` },
      'add-admin',
      'a@example.edu',
    );
    expect(added.stderr).toContain('SMTP_URL');
    const backup = (await command('backup')).stdout.trim();
    await Promise.all([
      refuses({ DATA_DIR: elsewhere }, ['check'], 'no campus'),
      refuses({ DATA_DIR: elsewhere }, ['backup'], 'no campus'),
      refuses({ DATA_DIR: elsewhere }, ['restore', backup], '--register-lost'),
      refuses({ BACKUP_DIR: join(file, 'under') }, ['backup'], 'BACKUP_DIR'),
      refuses({ TLS_CERT: file, TLS_KEY: file }, ['serve'], 'TLS_CERT'),
      refuses({ DATABASE_URL: `postgres://127.0.0.1:${closed}/campus` }, ['serve'], 'DATABASE_URL'),
    ]);
    expect(existsSync(elsewhere)).toBe(false);
  },
);
