import type { Config } from '../../platform/config.ts';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { decisionsOn } from '../../platform/decisions.ts';
import { hashToken, unseal } from '../../platform/secrets.ts';
import { audited } from './audit.ts';
import { freshFactor } from './second-factor.ts';

/** Changes with anything that an admin can change about the account. */
export const fingerprintOf = (config: Config, staff: Tables['staff']): string =>
  hashToken(
    [staff.role, staff.store_id, staff.disabled_at === null, unseal(config, staff.factor_secret)].join(),
  );

/** An account that an admin changed after the backup waits for an admin, rather than get its old rights back. */
export async function disableChangedStaff(context: Context): Promise<void> {
  const { db, config, clock } = context;
  const latest = new Map((await decisionsOn(context, 'staff')).map((one) => [one.subject_id, one.value]));
  for (const staff of await db.read.selectFrom('staff').selectAll().execute()) {
    if (!latest.has(staff.id) || latest.get(staff.id) === fingerprintOf(config, staff)) continue;
    const deed = { action: 'staff.save', subject: staff.id, detail: 'disabled: changed after the backup' };
    await audited(context, null, deed, (tx) =>
      tx
        .updateTable('staff')
        .set({ disabled_at: clock.now(), ...freshFactor(config) })
        .where('id', '=', staff.id)
        .execute(),
    );
  }
}
