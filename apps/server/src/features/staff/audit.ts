import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { newId } from '../../platform/secrets.ts';

export interface Deed {
  action: string;
  /** An id, never an address. */
  subject?: string;
  detail?: string;
}

export async function audit(
  { clock }: Context,
  tx: Sql,
  staff: { id: string } | null,
  { action, subject = '', detail = '' }: Deed,
): Promise<void> {
  const at = clock.now();
  const entry = {
    id: `${String(at).padStart(14, '0')}.${newId()}`,
    at,
    staff_id: staff?.id ?? null,
    action,
    subject,
  };
  await tx
    .insertInto('audit_log')
    .values({ ...entry, detail: detail.replace(/\S+@\S+/g, '(address)') })
    .execute();
}

/** A staff action and its entry in the log commit together. */
export async function audited(
  context: Context,
  staff: { id: string } | null,
  deed: Deed,
  work: (tx: Sql) => Promise<unknown>,
): Promise<Record<string, never>> {
  await context.db.write(async (tx) => {
    await work(tx);
    await audit(context, tx, staff, deed);
  });
  return {};
}
