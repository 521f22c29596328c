import { endSignIn, listSignIns } from '@campus/contract/accounts';
import type { Context } from '../../platform/context.ts';
import { keepDecision } from '../../platform/decisions.ts';
import { endpoint, type Endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';

export const deviceEndpoints = (context: Context): Endpoint[] => [
  endpoint(listSignIns, async ({ caller }) => {
    const sessions = await context.db.read
      .selectFrom('sessions')
      .selectAll()
      .where('member_id', '=', caller.id)
      .orderBy('last_seen_at', 'desc')
      .orderBy('id')
      .execute();
    return {
      signIns: sessions.map(({ id, device_kind, device_name, created_at, last_seen_at }) => ({
        id,
        kind: device_kind,
        name: device_name,
        signedInAt: created_at,
        lastSeenAt: last_seen_at,
        current: id === caller.sessionId,
      })),
    };
  }),
  endpoint(endSignIn, async ({ params, caller }) => {
    const own = { id: params.id, member_id: caller.id };
    await context.db.write(async (tx) => {
      await tx
        .deleteFrom('sessions')
        .where((session) => session.and(own))
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('sign-in'));
      await tx.insertInto('ended_sign_ins').values(own).execute();
    });
    await keepDecision(context, { subject_id: caller.id, topic: 'signOut', name: params.id, value: '' });
    return {};
  }),
];
