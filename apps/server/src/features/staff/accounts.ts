import { ApiError, type RouteRequest } from '@campus/contract';
import type { saveStaff } from '@campus/contract/staff';
import type { Context } from '../../platform/context.ts';
import { keepDecision } from '../../platform/decisions.ts';
import { newId } from '../../platform/secrets.ts';
import { requireAddress } from '../accounts/index.ts';
import { fingerprintOf } from './after-restore.ts';
import { audit } from './audit.ts';
import { freshFactor } from './second-factor.ts';

/** Gives the account's id. Nobody changes their own, so a campus cannot lose its last admin by a slip. */
export async function storeStaff(
  context: Context,
  by: { id: string; email: string } | null,
  account: RouteRequest<typeof saveStaff>['body'],
): Promise<string> {
  const { role, storeId = '', disabled, resetSecondFactor } = account;
  const email = requireAddress(account.email);
  if (email === by?.email) throw new ApiError(403, 'own_account', 'Another admin must change your account.');
  const saved = await context.db.write(async (tx) => {
    const store =
      role === 'clerk'
        ? await tx
            .selectFrom('stores')
            .select('id')
            .where('id', '=', storeId)
            .executeTakeFirstOrThrow(() => new ApiError(400, 'store_needed', 'A clerk needs a store.'))
        : undefined;
    const factor = freshFactor(context.config);
    const values = { role, store_id: store?.id ?? null, disabled_at: disabled ? context.clock.now() : null };
    const staff = await tx
      .insertInto('staff')
      .values({ id: newId(), email, ...values, ...factor })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet({ ...values, ...(resetSecondFactor && factor) }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const { id } = staff;
    await tx.deleteFrom('staff_sessions').where('staff_id', '=', id).execute();
    await audit(context, tx, by, {
      action: 'staff.save',
      subject: id,
      detail: [role, disabled && 'disabled', resetSecondFactor && 'second factor reset']
        .filter(Boolean)
        .join(', '),
    });
    return staff;
  });
  const value = fingerprintOf(context.config, saved);
  await keepDecision(context, { subject_id: saved.id, topic: 'staff', name: '', value });
  return saved.id;
}
