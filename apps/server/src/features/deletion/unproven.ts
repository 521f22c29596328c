import { setImmediate } from 'node:timers/promises';
import { DAY } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { request } from './lifecycle.ts';

const PROOF_LASTS = 365 * DAY;
const NOTICE = 30 * DAY;

/** The notice runs only from when the mail is in the queue, where it waits as long as the notice lasts. */
async function warn({ db, clock, mailer, config }: Context, id: string): Promise<void> {
  const member = (tx: Sql) => tx.updateTable('members').where('id', '=', id);
  // Claimed first, so that two servers send one mail.
  const claimed = await db.write((tx) =>
    member(tx)
      .set({ warned_at: clock.now() })
      .where('warned_at', 'is', null)
      .returning('email')
      .executeTakeFirst(),
  );
  if (!claimed) return;
  try {
    await mailer.send({
      to: claimed.email,
      lifetime: NOTICE,
      subject: 'Keep your Campus Health account · 캠퍼스 헬스 계정 유지 안내',
      text: `This address has not been confirmed for a year. To keep your account, sign in with a mailed code or your university account within 30 days. Otherwise it will be deleted.

1년 동안 이 주소가 확인되지 않았어요. 계정을 유지하려면 30일 안에 메일 코드나 학교 계정으로 로그인해 주세요. 그렇지 않으면 계정이 삭제돼요.

${config.PUBLIC_URL}
`,
    });
  } catch (error) {
    await db.write((tx) => member(tx).set({ warned_at: null }).execute());
    throw error;
  }
}

/** Universities give old addresses to new people, so an account must show each year that it still has its own. */
export async function retireUnproven(context: Context): Promise<void> {
  const now = context.clock.now();
  const unproven = context.db.read
    .selectFrom('members')
    .select('id')
    .where('proven_at', '<', now - PROOF_LASTS)
    .where('deletion_requested_at', 'is', null);
  for (const { id } of await unproven.where('warned_at', 'is', null).execute()) {
    await warn(context, id);
    await setImmediate();
  }
  for (const { id } of await unproven.where('warned_at', '<', now - NOTICE).execute()) {
    await request(context, id);
    await setImmediate();
  }
}
