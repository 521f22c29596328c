import { join } from 'node:path';
import { measurements } from '@campus/contract/records';
import { findProblems } from '../../features/operations/index.ts';
import type { Context } from '../../platform/context.ts';
import { seededRandom } from '../../platform/random.ts';
import type { CrowdMember } from '../../testing/crowd.ts';
import { outcome } from '../../testing/index.ts';
import { httpApi, startProcess } from '../../testing/server-process.ts';
import { hasOverpaidDay, save } from './saving.ts';

export const startHastyServer = (env) =>
  startProcess([join(import.meta.dirname, 'hasty-server.ts')], { ...env, HOST: '127.0.0.1' });

/** Members who save records over HTTP, and remember which the server acknowledged. */
export class Writers {
  readonly acknowledged: string[] = [];
  private readonly members: CrowdMember[];
  private readonly random = seededRandom(9);
  /** Each member's failed request, which they repeat as a device would. */
  private readonly unanswered = new Map<string, string[]>();
  private records = 0;

  constructor(members: CrowdMember[]) {
    this.members = members;
  }

  /** Each member sends up to `requests`, and stops at their first failure. Gives the outcomes that they ended on. */
  async write(url: string, requests = 5000): Promise<Set<string>> {
    const send = async ({ id, token }: CrowdMember): Promise<string> => {
      for (let sent = 0; sent < requests; sent++) {
        const ids =
          this.unanswered.get(id) ??
          Array.from({ length: this.random.pick([1, 1, 1, 20]) }, () => `r${++this.records}`);
        this.unanswered.set(id, ids);
        const result = await outcome(save(httpApi(url, token), id, ids));
        if (result !== 'ok') return result;
        this.unanswered.delete(id);
        this.acknowledged.push(...ids);
      }
      return 'ok';
    };
    return new Set(await Promise.all(this.members.map(send)));
  }

  async problems(context: Context): Promise<string[]> {
    const rows = await context.db.read
      .selectFrom('member_rows')
      .select(['id', 'data'])
      .where('collection', '=', measurements.name)
      .execute();
    const stored = new Set(rows.filter(({ id, data }) => JSON.parse(data).note === id).map(({ id }) => id));
    return [
      this.acknowledged.some((id) => !stored.has(id)) && 'an acknowledged record is lost',
      this.unanswered.values().some((ids) => new Set(ids.map((id) => stored.has(id))).size > 1) &&
        'a request is half stored',
      (await hasOverpaidDay(context)) && 'a day paid for too many records',
      ...(await findProblems(context)),
    ].filter(Boolean);
  }
}
