import { DAY } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { request } from './lifecycle.ts';

const PROOF_LASTS = 365 * DAY;
const NOTICE = 30 * DAY;

/** Universities give old addresses to new people, so an account must show each year that it still has its own. */
export async function retireUnproven(context: Context): Promise<void> {
  const { db, clock, mailer, config } = context;
  const now = clock.now();
  const stale = await db.write((tx) =>
    tx
      .updateTable('members')
      .set({ warned_at: now })
      .where('proven_at', '<', now - PROOF_LASTS)
      .where('warned_at', 'is', null)
      .where('deletion_requested_at', 'is', null)
      .returning('email')
      .execute(),
  );
  for (const { email } of stale) {
    await mailer.send({
      to: email,
      subject: 'Keep your Campus Health account · 캠퍼스 헬스 계정 유지 안내',
      text: `This address has not been confirmed for a year. To keep your account, sign in with a mailed code or your university account within 30 days. Otherwise it will be deleted.

1년 동안 이 주소가 확인되지 않았어요. 계정을 유지하려면 30일 안에 메일 코드나 학교 계정으로 로그인해 주세요. 그렇지 않으면 계정이 삭제돼요.

${config.PUBLIC_URL}
`,
    });
  }
  const silent = await db.read
    .selectFrom('members')
    .select('id')
    .where('proven_at', '<', now - PROOF_LASTS)
    .where('warned_at', '<', now - NOTICE)
    .where('deletion_requested_at', 'is', null)
    .execute();
  for (const { id } of silent) await request(context, id);
}
