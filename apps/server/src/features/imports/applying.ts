import { setImmediate } from 'node:timers/promises';
import type { Collection, Row } from '@campus/contract';
import { checkups } from '@campus/contract/checkups';
import { imports } from '@campus/contract/imports';
import { measurements } from '@campus/contract/records';
import type { Context } from '../../platform/context.ts';
import { notFound } from '../../platform/http/errors.ts';
import { changeMembers, listMemberRows, type MemberChanges } from '../sync/index.ts';

const PARTS_PER_CALL = 25;

type Imported = Collection<{ importId?: string }, 'device'>;

/** Applies or undoes one part. Gives how far the import then is. */
async function advanceOnePart(
  changes: MemberChanges,
  memberId: string,
  importId: string,
  applied: boolean,
): Promise<number> {
  const { tx, now } = changes;
  const { summary, created_at } = await tx
    .updateTable('imports')
    .set({ confirmed_at: now })
    .where((row) => row.and({ id: importId, member_id: memberId }))
    .returning(['summary', 'created_at'])
    .executeTakeFirstOrThrow(() => notFound('import'));
  const parts = tx.selectFrom('import_parts').where('import_id', '=', importId);
  const states = await parts.select(['part', 'applied']).orderBy('part').execute();
  const [next, ...left] = states.filter((state) => state.applied !== Number(applied));
  if (next) {
    const part = await parts
      .select(['collection', 'content'])
      .where('part', '=', next.part)
      .executeTakeFirstOrThrow();
    const collection = (part.collection === checkups.name ? checkups : measurements) as Imported;
    const rows = JSON.parse(part.content) as Row<object>[];
    const live = new Map(
      (await listMemberRows(tx, memberId, collection, { ids: rows.map(({ id }) => id) })).map(
        ({ id, data }) => [id, data],
      ),
    );
    for (const { id, data } of rows) {
      if (applied && !live.has(id)) changes.put(memberId, collection, id, { ...data, importId });
      if (!applied && live.get(id)?.importId === importId) changes.remove(memberId, collection, id);
    }
    await tx
      .updateTable('import_parts')
      .set({ applied: Number(applied) })
      .where((row) => row.and({ import_id: importId, part: next.part }))
      .execute();
  }
  const state = left.length > 0 ? 'partial' : applied ? 'imported' : 'undone';
  changes.put(
    memberId,
    imports,
    importId,
    imports.schema.parse({ ...(JSON.parse(summary) as object), createdAt: created_at, state }),
  );
  return Math.floor(100 - (100 * left.length) / states.length);
}

/** A few small commits per call, so that the member sees progress and nobody else waits. */
export async function advance(
  context: Context,
  memberId: string,
  importId: string,
  applied: boolean,
): Promise<number> {
  let percent = 0;
  for (let part = 0; part < PARTS_PER_CALL && percent < 100; part++) {
    percent = await changeMembers(context, [memberId], (changes) =>
      advanceOnePart(changes, memberId, importId, applied),
    );
    await setImmediate();
  }
  return percent;
}

export const forget = (context: Context, memberId: string, importId: string): Promise<void> =>
  changeMembers(context, [memberId], async (changes) => {
    const gone = await changes.tx
      .deleteFrom('imports')
      .where((row) => row.and({ id: importId, member_id: memberId }))
      .returning('confirmed_at')
      .executeTakeFirst();
    if (gone?.confirmed_at) changes.remove(memberId, imports, importId);
  });
