import { lessons, type ManagedLesson } from '@campus/contract/lessons';
import type { AuthoredLesson } from '@campus/domain/lessons';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { publish } from '../sync/index.ts';

export async function readLessons(db: Sql): Promise<ManagedLesson[]> {
  const rows = await db
    .selectFrom('lessons')
    .selectAll()
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ id, definition, status }) => ({
    id,
    status,
    lesson: JSON.parse(definition) as AuthoredLesson,
  }));
}

/** The collection's schema has no place for a quiz's answer, so it is never published. */
export async function storeLesson(
  context: Context,
  tx: Sql,
  { id, lesson, status }: ManagedLesson,
): Promise<void> {
  const values = { definition: JSON.stringify(lesson), status };
  await tx
    .insertInto('lessons')
    .values({ id, created_at: context.clock.now(), ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
  await publish(context, tx, lessons, [{ id, data: status === 'published' ? lesson : null }]);
}

export async function missingStarterLessons(db: Sql): Promise<Omit<ManagedLesson, 'status'>[]> {
  const { starterLessons } = await import('./starter/index.ts');
  const present = new Set((await db.selectFrom('lessons').select('id').execute()).map(({ id }) => id));
  return starterLessons.filter(({ id }) => !present.has(id));
}

/** Leaves alone the ones that the campus has, and may have edited. Gives the number added. */
export async function storeStarterLessons(
  context: Context,
  tx: Sql,
  status: ManagedLesson['status'],
): Promise<number> {
  const missing = await missingStarterLessons(tx);
  for (const lesson of missing) await storeLesson(context, tx, { ...lesson, status });
  return missing.length;
}
