import { listAudit, listStaff, saveStaff } from '@campus/contract/staff';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { storeStaff } from './accounts.ts';
import { disableChangedStaff } from './after-restore.ts';
import { staffGuards } from './guards.ts';
import { resealFactors } from './second-factor.ts';
import { staffSignInEndpoints } from './sign-in.ts';

export { storeStaff } from './accounts.ts';
export { audit, audited } from './audit.ts';
export { authenticatorOf } from './second-factor.ts';
export { createStaffSession } from './sign-in.ts';

export const staffFeature: Feature = {
  name: 'staff',
  guards: staffGuards,
  afterRestore: disableChangedStaff,
  onKeyChanged: resealFactors,
  endpoints: (context) => [
    ...staffSignInEndpoints(context),
    endpoint(listStaff, async () => {
      const rows = await context.db.read.selectFrom('staff').selectAll().orderBy('email').execute();
      return {
        staff: rows.map(({ id, email, role, store_id, disabled_at, factor_step }) => ({
          id,
          email,
          role,
          storeId: store_id ?? undefined,
          disabled: disabled_at !== null,
          hasSecondFactor: factor_step !== null,
        })),
      };
    }),
    endpoint(saveStaff, ({ body, caller }) => storeStaff(context, caller, body).then(() => ({}))),
    endpoint(listAudit, async ({ query: { before = '9' } }) => {
      const rows = await context.db.read
        .selectFrom('audit_log')
        .leftJoin('staff', 'staff.id', 'staff_id')
        .selectAll('audit_log')
        .select('email')
        .where('audit_log.id', '<', before)
        .orderBy('audit_log.id', 'desc')
        .limit(200)
        .execute();
      return { entries: rows.map((row) => ({ ...row, staff: row.email ?? '' })) };
    }),
  ],
};
