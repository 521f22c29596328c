import { ledger } from '@campus/contract/points';
import { findProblems } from '../../features/operations/index.ts';
import { deliverWaitingRows } from '../../features/sync/index.ts';
import type { Context } from '../../platform/context.ts';
import { hasOverpaidDay } from './saving.ts';

export const MISSION_POINTS = 8;

/** What members and the clerk were told, which the database must bear out. */
export class BankBooks {
  readonly firstStock: Record<string, number>;
  readonly issued = new Map<string, { memberId: string; couponId: string; request: string }>();
  readonly served = new Set<string>();
  readonly confirmations: string[] = [];
  /** Member and mission. */
  readonly checkIns = new Set<string>();

  constructor(firstStock: Record<string, number>) {
    this.firstStock = firstStock;
  }

  /** Once every coupon has run out and every mission is closed. */
  async problems(context: Context): Promise<string[]> {
    const all = (table) => context.db.read.selectFrom(table).selectAll().execute();
    const entries = Map.groupBy(await all('ledger'), ({ reason }) => reason);
    const paid = (reason: string, name, expected: Iterable<string>): boolean =>
      (entries.get(reason) ?? []).map(name).sort().join() === [...expected].sort().join();
    const reference = ({ ref_id }) => ref_id;
    const coupons = new Set(this.issued.keys());
    const servedOf = Map.groupBy(this.served, (id) => this.issued.get(id).couponId);

    const balances = new Map<string, number>();
    let wasOverdrawn = false;
    await deliverWaitingRows(
      context,
      (await all('members')).map(({ id }) => id),
    );
    const seen = (await all('member_rows'))
      .filter(({ collection }) => collection === ledger.name)
      .map(({ member_id, version, data }) => ({ member_id, version, ...JSON.parse(data) }));
    // A payout's version tells when it was delivered, not when it was paid.
    const place = ({ reason, version }) => (reason === 'mission' ? 0 : version);
    for (const row of seen.sort((a, b) => a.createdAt - b.createdAt || place(a) - place(b))) {
      balances.set(row.member_id, (balances.get(row.member_id) ?? 0) + row.delta);
      wasOverdrawn ||= balances.get(row.member_id) < 0;
    }

    const rules = {
      'no balance is ever negative': !wasOverdrawn,
      'balances equal the ledger that members see': (await all('members')).every(
        ({ id, balance }) => balance === balances.get(id),
      ),
      'stock is conserved': (await all('coupons')).every(
        ({ id, stock }) => stock === this.firstStock[id] - (servedOf.get(id)?.length ?? 0),
      ),
      'a request issues one coupon':
        new Set(this.issued.values().map(({ request }) => request)).size === coupons.size,
      'a coupon is paid for once': paid('redeem', reference, coupons),
      'a coupon is either served or refunded': paid('refund', reference, coupons.difference(this.served)),
      'a clerk confirms a coupon once': new Set(this.confirmations).size === this.confirmations.length,
      'a mission pays each check-in once': paid(
        'mission',
        ({ member_id, ref_id, delta }) => `${member_id}/${ref_id} ${delta}`,
        this.checkIns.values().map((key) => `${key} ${MISSION_POINTS}`),
      ),
      'a day pays for five records at most': !(await hasOverpaidDay(context)),
    };
    return [...Object.keys(rules).filter((rule) => !rules[rule]), ...(await findProblems(context))];
  }
}
