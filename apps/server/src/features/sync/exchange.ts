import { ApiError } from '@campus/contract';
import { sync, SYNC_PROTOCOL, type SyncReply } from '@campus/contract/sync';
import { batched } from '../../platform/batching.ts';
import type { Context } from '../../platform/context.ts';
import { endpoint, RawReply, type Endpoint } from '../../platform/http/endpoint.ts';
import { decodeRow } from './encoding.ts';
import type { MemberState } from './member-changes.ts';
import { changeMembersAsRead } from './member-transactions.ts';
import { pullOwn, pullPublished } from './pull.ts';
import { applyPushes, deviceCollections, type Push } from './push.ts';

const CHANGES_PER_COMMIT = 2000;

export function syncEndpoint(context: Context): Endpoint {
  const { db, clock } = context;
  const commitPushes = (pushes: (Push & { member: MemberState })[]): ReturnType<typeof applyPushes> =>
    changeMembersAsRead(
      context,
      pushes.map(({ member }) => member),
      (changes) => applyPushes(changes, pushes),
    );
  const push = batched(commitPushes, {
    maxWeight: CHANGES_PER_COMMIT,
    // One group's replies and next requests are handled while others are in the database.
    atOnce: 3,
    retriesAlone: (error) => !db.outage(error),
    weight: ({ changes }) => changes.length,
  });

  return endpoint(sync, async ({ body, caller }) => {
    const { deviceId, changes, limit } = body;
    if (body.protocol !== SYNC_PROTOCOL)
      throw new ApiError(426, 'upgrade_needed', 'Update the app to keep syncing.');
    if (body.accountId !== caller.id)
      throw new ApiError(409, 'wrong_account', 'This queue belongs to another account.');

    const { heads } = caller;
    // A cursor ahead of the server also means a restore, one made without the `restore` command.
    const isStale =
      body.cursor !== null &&
      (body.cursor.epoch !== heads.epoch ||
        body.cursor.own > heads.own ||
        body.cursor.published > heads.published);
    const from = isStale || !body.cursor ? { own: 0, published: 0 } : body.cursor;

    const pushed =
      changes.length > 0
        ? await push({ memberId: caller.id, member: caller.asRead, deviceId, changes, isFull: caller.isFull })
        : null;
    if (pushed === undefined) throw new ApiError(403, 'deletion_pending', 'This account is being deleted.');
    const head = pushed?.version ?? heads.own;

    // A device that was up to date needs no query, and no echo of its own edits.
    const own =
      pushed?.news?.since === from.own
        ? { json: pushed.news.rows.map((row) => JSON.stringify(decodeRow(row))).join(','), reached: head }
        : await pullOwn(db, caller.id, { after: from.own, head, limit });
    const published = await pullPublished(db, { after: from.published, head: heads.published, limit });

    const reply: Omit<SyncReply, 'rows'> = {
      serverTime: clock.now(),
      balance: pushed?.balance ?? caller.asRead.balance,
      cursor: { epoch: heads.epoch, own: own.reached, published: published.reached },
      more: own.reached < head || published.reached < heads.published,
      ...(isStale && { offerAgain: [...deviceCollections.keys()] }),
      outcomes: pushed?.outcomes ?? [],
    };
    const separator = own.json.length > 0 && published.json.length > 0 ? ',' : '';
    const parts = [
      `${JSON.stringify(reply).slice(0, -1)},"rows":[`,
      published.json,
      separator,
      own.json,
      ']}',
    ];
    return new RawReply(
      Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part))),
    );
  });
}
