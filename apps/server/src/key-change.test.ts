import { TOTP } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { withCampus } from './campus.ts';
import { registeredMember } from './features/accounts/account-ids.ts';
import { finishRestore, replaceDatabase, writeBackup } from './features/operations/index.ts';
import { storeStaff } from './features/staff/index.ts';
import { authenticatorOf, passFactor } from './features/staff/second-factor.ts';
import { readConfig } from './platform/config.ts';
import { seal, unseal } from './platform/secrets.ts';
import { testSettings } from './testing/campus.ts';
import { scratchStorage } from './testing/database.ts';
import { outcome } from './testing/index.ts';

test('after a change of SECRET_KEY, second factors, waiting mail, account ids and old backups still work', async () => {
  const storage = await scratchStorage();
  onTestFinished(() => storage.remove());
  const configWith = (keys) => readConfig({ ...testSettings, ...storage.env, ...keys }, { demo: false });
  const SECRET_KEY = 'the key that replaces the one that leaked';
  const [before, during, after] = [
    {},
    { SECRET_KEY, OLD_SECRET_KEY: testSettings.SECRET_KEY },
    { SECRET_KEY },
  ].map(configWith);
  const staffOf = ({ db }) => db.read.selectFrom('staff').selectAll().executeTakeFirstOrThrow();
  const pass = async (context, code) =>
    passFactor(context, { ...(await staffOf(context)), token_hash: '' }, code);

  const old = await withCampus(before, async (context) => {
    await storeStaff(context, null, { email: 'admin@example.edu', role: 'admin', disabled: false });
    const totp = new TOTP({ secret: authenticatorOf(before, await staffOf(context)).secret });
    const [recoveryCode] = await pass(context, totp.generate());
    const backup = context.db.name === 'sqlite' && (await writeBackup(context));
    const mail = { id: 'm', sealed: seal(before, 'waiting'), attempts: 0, next_at: 0, expires_at: 0 };
    await context.db.write((tx) => tx.insertInto('mail_queue').values(mail).execute());
    return { totp, recoveryCode, backup, member: await registeredMember(context, 'ana@example.edu') };
  });
  const refused = (config) => expect(withCampus(config, async () => {})).rejects.toThrow('OLD_SECRET_KEY');
  await refused(after);
  await withCampus(during, async () => {});
  await refused(before);

  await withCampus(after, async (context) => {
    const { sealed } = await context.db.read.selectFrom('mail_queue').selectAll().executeTakeFirstOrThrow();
    expect([
      unseal(after, sealed),
      await outcome(pass(context, old.recoveryCode)),
      (await pass(context, old.totp.generate({ timestamp: Date.now() + 30_000 }))).length,
    ]).toEqual(['waiting', 'wrong_code', 10]);
  });
  if (old.backup) {
    await expect(replaceDatabase(after, old.backup)).rejects.toThrow('another SECRET_KEY');
    await replaceDatabase(during, old.backup);
  }
  await withCampus(during, async (context) => {
    await finishRestore(context);
    expect([
      (await registeredMember(context, 'ana@example.edu')).id,
      (await context.db.register.selectFrom('account_ids').selectAll().execute()).length,
      (await staffOf(context)).disabled_at,
    ]).toEqual([old.member.id, 1, null]);
  });
});
