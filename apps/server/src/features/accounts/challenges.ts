import { randomInt } from 'node:crypto';
import { ApiError } from '@campus/contract';
import { plainCode } from '@campus/domain/codes';
import type { Language } from '@campus/domain/text';
import { HOUR, MINUTE } from '@campus/domain/time';
import type { Config } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import { countHit, type RateLimit } from '../../platform/rate-limit.ts';
import { hashToken, keyedHash, newToken } from '../../platform/secrets.ts';
import { signInMail } from './sign-in-mail.ts';
import type { Audience } from './tables.ts';

const LIFETIME = 10 * MINUTE;
const TRIES = 5;
const CODE_DIGITS = 8;
const MAILS_PER_ADDRESS: RateLimit = { name: 'mail', hits: 10, per: HOUR };
/** A whole campus can share one IP address. */
export const ATTEMPTS_PER_IP: RateLimit = { name: 'ip', hits: 30_000, per: HOUR };

const LINK_PATHS: Record<Audience, string> = {
  app: '/sign-in/link',
  console: '/console/sign-in',
  store: '/store',
};

/** Keyed, since eight digits could be tried out against a plain hash. */
const hashCode = (config: Config, linkHash: string, code: string): string =>
  keyedHash(config, `${linkHash}:${code}`);

export interface ChallengeRequest {
  email: string;
  audience: Audience;
  language: Language;
  ip: string;
  /** False counts the request but sends nothing, so that a caller need not reveal who has an account. */
  deliver?: boolean;
}

/** Mails a link and a code. Earlier ones stay good, so a stranger's request cannot spoil the member's. */
export async function sendChallenge(context: Context, request: ChallengeRequest): Promise<void> {
  const { db, wallClock, config, mailer } = context;
  const { email, audience, language, ip, deliver = true } = request;
  await countHit(context, MAILS_PER_ADDRESS, `${audience}:${email}`);
  await countHit(context, ATTEMPTS_PER_IP, ip);
  if (!deliver) return;
  const token = newToken();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const link_hash = hashToken(token);
  const challenge = {
    link_hash,
    email,
    audience,
    code_hash: hashCode(config, link_hash, code),
    tries: 0,
    expires_at: wallClock.now() + LIFETIME,
  };
  await db.write((tx) => tx.insertInto('sign_in_challenges').values(challenge).execute());
  // A fragment reaches no server log, and opening the page consumes nothing.
  const link = `${config.PUBLIC_URL}${LINK_PATHS[audience]}#${token}`;
  await mailer.send({ to: email, lifetime: LIFETIME, ...signInMail[language]({ link, code }) });
}

/** Uses up the mail that carried this code, or throws. */
export async function redeemCode(
  { db, wallClock, config }: Context,
  audience: Audience,
  email: string,
  typed: string,
): Promise<void> {
  const code = plainCode(typed);
  const isRight = await db.write(async (tx) => {
    const tried = await tx
      .updateTable('sign_in_challenges')
      .set((challenge) => ({ tries: challenge('tries', '+', 1) }))
      .where((challenge) => challenge.and({ email, audience }))
      .where('tries', '<', TRIES)
      .where('expires_at', '>', wallClock.now())
      .returning(['link_hash', 'code_hash'])
      .execute();
    const match = tried.find(({ link_hash, code_hash }) => hashCode(config, link_hash, code) === code_hash);
    if (match) await tx.deleteFrom('sign_in_challenges').where('link_hash', '=', match.link_hash).execute();
    return match !== undefined;
  });
  if (!isRight) throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
}

const linkExpired = (): ApiError =>
  new ApiError(401, 'link_expired', 'That link has been used or has expired.');

export async function addressOfLink(
  { db, wallClock }: Context,
  audience: Audience,
  token: string,
): Promise<string> {
  const { email } = await db.read
    .selectFrom('sign_in_challenges')
    .select('email')
    .where((challenge) => challenge.and({ link_hash: hashToken(token), audience }))
    .where('expires_at', '>', wallClock.now())
    .executeTakeFirstOrThrow(linkExpired);
  return email;
}

/** Uses up the mail that carried this link and gives its address, or throws. */
export async function redeemLink(context: Context, audience: Audience, token: string): Promise<string> {
  const email = await addressOfLink(context, audience, token);
  await context.db.write((tx) =>
    tx
      .deleteFrom('sign_in_challenges')
      .where('link_hash', '=', hashToken(token))
      .returning('email')
      .executeTakeFirstOrThrow(linkExpired),
  );
  return email;
}

export async function sweepChallenges({ db, wallClock }: Context): Promise<void> {
  await db.write((tx) =>
    tx.deleteFrom('sign_in_challenges').where('expires_at', '<=', wallClock.now()).execute(),
  );
}
