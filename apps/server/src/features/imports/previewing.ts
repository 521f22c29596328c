import { setImmediate } from 'node:timers/promises';
import { checkups } from '@campus/contract/checkups';
import type { ImportPreview } from '@campus/contract/imports';
import { measurements } from '@campus/contract/records';
import { HOUR } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import { inWorker } from '../../platform/files/worker.ts';
import { newId } from '../../platform/secrets.ts';
import { listMemberRows, pagesOfMemberRows } from '../sync/index.ts';
import { fingerprintOf } from './identity.ts';
import type { ImportJob, ImportPlan } from './import.worker.ts';

const PARTS_PER_COMMIT = 10;

export async function previewFile(
  { db, clock }: Context,
  memberId: string,
  path: string,
  options: ImportJob['options'],
): Promise<ImportPreview> {
  const known: ImportJob['known'] = {
    fingerprints: [],
    checkups: (await listMemberRows(db.read, memberId, checkups)).map(({ data }) => data),
  };
  for await (const page of pagesOfMemberRows(db.read, memberId, measurements))
    known.fingerprints.push(...page.map(({ data }) => fingerprintOf(data)));
  const { preview, parts } = await inWorker<ImportPlan>('imports/import', {
    path,
    options,
    now: clock.now(),
    known,
  } satisfies ImportJob);
  const id = newId();
  if (parts.length > 0) {
    const { sources, counts, firstDate, lastDate } = preview;
    const summary = JSON.stringify({ sources, counts, firstDate, lastDate });
    await db.write((tx) =>
      tx
        .insertInto('imports')
        .values({ id, member_id: memberId, summary, created_at: clock.now() })
        .execute(),
    );
  }
  for (let first = 0; parts.length > 0; first += PARTS_PER_COMMIT) {
    const rows = parts.splice(0, PARTS_PER_COMMIT).map(({ collection, rows: content }, index) => ({
      import_id: id,
      part: first + index,
      collection,
      content,
      applied: 0,
    }));
    await db.write((tx) => tx.insertInto('import_parts').values(rows).execute());
    await setImmediate();
  }
  return { id, ...preview };
}

export async function sweepPreviews({ db, clock }: Context): Promise<void> {
  await db.write((tx) =>
    tx
      .deleteFrom('imports')
      .where('confirmed_at', 'is', null)
      .where('created_at', '<', clock.now() - HOUR)
      .execute(),
  );
}
