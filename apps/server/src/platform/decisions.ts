import type { Context } from './context.ts';
import type { RegisterTables } from './database/register.ts';

export type Decision = RegisterTables['decisions'];

/**
 * Keeps in the register a decision that took access away, so that a restore cannot undo it. The feature's
 * `afterRestore` holds its rows against `decisionsOn`. Not for use in a transaction.
 */
export async function keepDecision({ db }: Context, decision: Decision): Promise<void> {
  await db.register
    .insertInto('decisions')
    .values(decision)
    .onConflict((conflict) =>
      conflict.columns(['subject_id', 'topic', 'name']).doUpdateSet({ value: decision.value }),
    )
    .execute();
}

export const decisionsOn = ({ db }: Context, topic: Decision['topic']): Promise<Decision[]> =>
  db.register.selectFrom('decisions').selectAll().where('topic', '=', topic).execute();
