import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Collection } from '@campus/contract';
import { OWN_ROW_ID, profile } from '@campus/contract/accounts';
import { checkups } from '@campus/contract/checkups';
import * as allCollections from '@campus/contract/collections';
import { RECORD_COLUMNS } from '@campus/contract/export';
import { measurements } from '@campus/contract/records';
import { indicatorCodes } from '@campus/domain/checkups';
import { checkupAsFhir, recordAsFhir } from '@campus/domain/fhir';
import yazl from 'yazl';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { CSV_START, csvLines } from '../../platform/files/csv.ts';
import { listMemberRows, pagesOfMemberRows, readMemberRow } from '../sync/index.ts';

type Fields = Record<string, unknown>;
type Text = AsyncGenerator<string>;

const cellOf = (name: string, value: unknown): unknown =>
  /(At|_at)$/.test(name) && typeof value === 'number' ? new Date(value).toISOString() : value;

function csvOf(
  rows: Fields[],
  columns: readonly string[] = [...new Set(rows.flatMap(Object.keys))],
  withHeadings = true,
): string {
  const cells = rows.map((row) => columns.map((name) => cellOf(name, row[name])));
  return withHeadings ? CSV_START + csvLines([[...columns], ...cells]) : csvLines(cells);
}

async function* recordsCsv(db: Sql, memberId: string): Text {
  yield csvOf([], RECORD_COLUMNS);
  for await (const page of pagesOfMemberRows(db, memberId, measurements))
    yield csvOf(
      page.map(({ data }) => data),
      RECORD_COLUMNS,
      false,
    );
}

async function checkupsCsv(db: Sql, memberId: string): Promise<string> {
  const rows = (await listMemberRows(db, memberId, checkups)).map(
    ({ data: { date, source, values, fastingUnknown } }) => ({
      date,
      source,
      ...values,
      fasting: values.GLU && (fastingUnknown ? 'not stated' : 'yes'),
    }),
  );
  return csvOf(rows, ['date', 'source', ...indicatorCodes, 'fasting']);
}

async function* fhirBundle(db: Sql, memberId: string): Text {
  const patientUrl = `urn:uuid:${randomUUID()}`;
  const own = await readMemberRow(db, memberId, profile, OWN_ROW_ID);
  const patient = {
    resourceType: 'Patient',
    ...(own && { gender: own.sex === 'unspecified' ? 'unknown' : own.sex, birthDate: String(own.birthYear) }),
  };
  const entries = (resources: object[]): string =>
    resources
      .map((resource) => `,\n${JSON.stringify({ fullUrl: `urn:uuid:${randomUUID()}`, resource })}`)
      .join('');
  yield `{"resourceType":"Bundle","type":"collection","entry":[\n${JSON.stringify({ fullUrl: patientUrl, resource: patient })}`;
  for await (const page of pagesOfMemberRows(db, memberId, checkups))
    yield entries(page.flatMap(({ data }) => checkupAsFhir(data, patientUrl)));
  for await (const page of pagesOfMemberRows(db, memberId, measurements))
    yield entries(page.map(({ data }) => recordAsFhir(data, patientUrl)));
  yield '\n]}\n';
}

/** A zip that is made as it is read. Every collection of the member's is in it, so a new one needs no code here. */
export function archiveOf({ db: { read } }: Context, memberId: string): Readable {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const add = (name: string, text: () => Text | Promise<string>): void => {
    async function* pieces(): Text {
      const content = await text();
      if (typeof content === 'string') yield content;
      else yield* content;
    }
    zip.addReadStreamLazy(name, (opened) =>
      opened(
        null,
        Readable.from(pieces(), { objectMode: false }).on('error', (error) => output.destroy(error)),
      ),
    );
  };
  add('records.csv', () => recordsCsv(read, memberId));
  add('checkups.csv', () => checkupsCsv(read, memberId));
  add('fhir-bundle.json', () => fhirBundle(read, memberId));
  add('other/account.csv', async () =>
    csvOf(
      await read
        .selectFrom('members')
        .select(['id', 'email', 'balance', 'created_at', 'deletion_requested_at'])
        .where('id', '=', memberId)
        .execute(),
    ),
  );
  add('other/devices.csv', async () =>
    csvOf(
      await read
        .selectFrom('sessions')
        .select(['device_kind', 'device_name', 'created_at', 'last_seen_at'])
        .where('member_id', '=', memberId)
        .execute(),
    ),
  );
  add('other/teams.csv', async () =>
    csvOf(
      await read
        .selectFrom('participations')
        .innerJoin('teams', 'teams.id', 'team_id')
        .select(['teams.mission_id', 'name', 'nickname'])
        .where('member_id', '=', memberId)
        .execute(),
    ),
  );
  for (const collection of Object.values<Collection>(allCollections)) {
    if (
      collection.kind === 'published' ||
      collection.name === measurements.name ||
      collection.name === checkups.name
    )
      continue;
    const own = collection as Collection<Fields, 'server'>;
    add(`other/${collection.name}.csv`, async () =>
      csvOf((await listMemberRows(read, memberId, own)).map(({ id, data }) => ({ id, ...data }))),
    );
  }
  zip.end();
  return output;
}
