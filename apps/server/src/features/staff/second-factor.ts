import { ApiError } from '@campus/contract';
import { plainCode } from '@campus/domain/codes';
import { MINUTE } from '@campus/domain/time';
import { Secret, TOTP } from 'otpauth';
import type { Config } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import type { Sql, Tables } from '../../platform/database/index.ts';
import { countHit, forgetHits, type RateLimit } from '../../platform/rate-limit.ts';
import { keyedHash, newCode, seal, unseal } from '../../platform/secrets.ts';
import { audit } from './audit.ts';
import type { StaffCaller } from './guards.ts';

const GUESSES: RateLimit = { name: 'second-factor', hits: 10, per: 15 * MINUTE };
const RECOVERY_CODES = 10;

export const freshFactor = (
  config: Config,
): Pick<Tables['staff'], 'factor_secret' | 'factor_step' | 'recovery_hashes'> => ({
  factor_secret: seal(config, new Secret().base32),
  factor_step: null,
  recovery_hashes: '',
});

export const authenticatorOf = (
  config: Config,
  { email, factor_secret }: Pick<Tables['staff'], 'email' | 'factor_secret'>,
): TOTP => new TOTP({ issuer: 'Campus Health', label: email, secret: unseal(config, factor_secret) });

/** Each code works once. Gives new recovery codes to an account that has none. */
export async function passFactor(
  context: Context,
  caller: StaffCaller,
  typed: string,
): Promise<string[] | undefined> {
  const { db, config, wallClock } = context;
  await countHit(context, GUESSES, caller.id);
  const [code, timestamp] = [plainCode(typed), wallClock.now()];
  const recoveryCodes = await db.write(async (tx) => {
    const staff = await db
      .forUpdate(tx.selectFrom('staff').selectAll().where('id', '=', caller.id))
      .executeTakeFirstOrThrow();
    const authenticator = authenticatorOf(config, staff);
    const drift = /^\d{6}$/.test(code) ? authenticator.validate({ token: code, timestamp }) : null;
    const step = authenticator.counter({ timestamp }) + (drift ?? NaN);
    const hashes = staff.recovery_hashes.split(' ');
    const left = hashes.filter((hash) => hash !== keyedHash(config, code));
    // The demo shows one code to everybody who tries it.
    const isFresh = step > (config.demo ? 0 : (staff.factor_step ?? 0));
    if (!isFresh && left.length === hashes.length)
      throw new ApiError(401, 'wrong_code', 'That code is wrong or has been used.');

    // The demo's staff have none, so that trying it takes one step less.
    const needsCodes = staff.factor_step === null || (staff.recovery_hashes === '' && !config.demo);
    const issued = needsCodes ? Array.from({ length: RECOVERY_CODES }, () => newCode(12)) : undefined;
    const recovery_hashes = (issued?.map((one) => keyedHash(config, one)) ?? left).join(' ');
    await tx
      .updateTable('staff')
      .set({ recovery_hashes, ...(isFresh && { factor_step: step }) })
      .where('id', '=', caller.id)
      .execute();
    await tx
      .updateTable('staff_sessions')
      .set({ verified_at: timestamp })
      .where('token_hash', '=', caller.token_hash)
      .execute();
    await audit(context, tx, caller, { action: isFresh ? 'staff.sign-in' : 'staff.recovery-code' });
    return issued;
  });
  await forgetHits(context, GUESSES, caller.id);
  return recoveryCodes;
}

/** Recovery codes are only hashed, so they end with the old key, and the next sign-in gives new ones. */
export async function resealFactors(tx: Sql, reseal: (sealed: string) => string): Promise<void> {
  for (const { id, factor_secret } of await tx.selectFrom('staff').selectAll().execute()) {
    await tx
      .updateTable('staff')
      .set({ factor_secret: reseal(factor_secret), recovery_hashes: '' })
      .where('id', '=', id)
      .execute();
  }
}
