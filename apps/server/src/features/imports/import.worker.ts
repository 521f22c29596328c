import type { ImportPreview } from '@campus/contract/imports';
import { withoutKnown, type CheckupResult } from '@campus/domain/checkups';
import { DAY, dayInZone, dayNumber } from '@campus/domain/time';
import { answerParent } from '../../platform/files/worker.ts';
import { fingerprintOf, importedRowId } from './identity.ts';
import { readFile, type ReadOptions } from './reading/index.ts';

export interface ImportJob {
  path: string;
  options: ReadOptions;
  now: number;
  known: { fingerprints: string[]; checkups: CheckupResult[] };
}

export interface ImportPlan {
  preview: Omit<ImportPreview, 'id'>;
  /** Each is the JSON of the rows that one transaction stores. */
  parts: { collection: string; rows: string }[];
}

const ROWS_PER_PART = 1000;

await answerParent(async ({ path, options, now, known }: ImportJob): Promise<ImportPlan> => {
  const findings = await readFile(path, options, now);
  const had = new Set(known.fingerprints);
  const allCheckups = findings.checkups;
  const checkups = withoutKnown(allCheckups, known.checkups);
  const counts: Record<string, number> = checkups.length > 0 ? { checkups: checkups.length } : {};
  const parts: ImportPlan['parts'] = [];
  if (checkups.length > 0) {
    const rows = checkups.map((checkup) => ({
      id: importedRowId(dayNumber(checkup.date) * DAY, checkup),
      data: { ...checkup, source: 'imported' },
    }));
    parts.push({ collection: 'checkups', rows: JSON.stringify(rows) });
  }

  const records = findings.measurements.sort((a, b) => a.takenAt - b.takenAt);
  let rows: { id: string; data: unknown }[] = [];
  let idsOfInstant = new Set<string>();
  let added = 0;
  records.forEach((record, index) => {
    const id = importedRowId(record.takenAt, record);
    if (record.takenAt !== records[index - 1]?.takenAt) idsOfInstant = new Set();
    if (!idsOfInstant.has(id) && !(had.size > 0 && had.has(fingerprintOf(record)))) {
      idsOfInstant.add(id);
      rows.push({ id, data: record });
      counts[record.type] = (counts[record.type] ?? 0) + 1;
      added++;
    }
    if (rows.length === ROWS_PER_PART || (rows.length > 0 && index === records.length - 1)) {
      parts.push({ collection: 'measurements', rows: JSON.stringify(rows) });
      rows = [];
    }
  });

  const ends = [records[0], records.at(-1)].flatMap((record) =>
    record ? [dayInZone(record.takenAt, options.timeZone)] : [],
  );
  const dates = [...ends, ...allCheckups.map(({ date }) => date)].sort();
  const skipped = Object.entries(findings.skipCounts).map(([reason, count]) => ({
    reason,
    count,
    examples: findings.skipped
      .filter((skip) => skip.reason === reason)
      .slice(0, 3)
      .map(({ where }) => where.slice(0, 200).toWellFormed()),
  }));
  const alreadyThere = records.length - added + allCheckups.length - checkups.length;
  return {
    parts,
    preview: {
      sources: [...findings.sources],
      units: [...findings.units],
      counts,
      firstDate: dates[0],
      lastDate: dates.at(-1),
      alreadyThere,
      skipped,
    },
  };
});
