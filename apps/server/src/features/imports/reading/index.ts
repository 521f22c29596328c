import { readFhir } from '@campus/domain/fhir';
import { Findings, importLimits, UnreadableFile } from '@campus/domain/imports';
import type { Instant } from '@campus/domain/time';
import { startOf, textOf, withOpened, type Document } from '../../../platform/files/open.ts';
import { csvTable, type Table } from '../../../platform/files/table.ts';
import { APPLE_HEALTH, isAppleExport, readApple } from './apple.ts';
import { layoutOf } from './layout.ts';
import { isOwnExport, readOwnExport } from './own-export.ts';
import { spreadsheet } from './sources.ts';
import { readTable, type ReadOptions } from './tables.ts';

export type { ReadOptions } from './tables.ts';

/** What a service's zip holds beside the files that we read. */
const NOT_OURS =
  /(^|\/)(__MACOSX|\.|workout-routes|electrocardiograms|jsons\/|other\/)|_cda\.xml$|com\.samsung\.(?!s?health\.(weight|blood_pressure|blood_glucose)\.)/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UnreadableFile('cut_short', `The JSON is cut short or damaged: ${(error as Error).message}`);
  }
}

/** Recognises a file by what it holds and reads it. The one way in for uploads and for `inspect`. */
export async function readFile(path: string, options: ReadOptions, now: Instant): Promise<Findings> {
  const findings = new Findings(now);
  const fhirDocuments: unknown[] = [];

  function takeTable(table: Table, name: string, exportsOnly = false): void {
    if (isOwnExport(table)) return readOwnExport(table, findings, options.timeZone);
    const layout = layoutOf(table);
    if (layout && !(exportsOnly && layout.source === spreadsheet && !layout.holdsCheckups))
      readTable(table, layout, findings, options, name);
    else if (name) findings.skip(name, 'not_kept');
  }

  async function take(document: Document, among: Document[]): Promise<void> {
    if (isAppleExport((await startOf(document)).toString())) return readApple(document, findings);
    const isAlone = among.length === 1;
    if (!isAlone && (document.size > importLimits.documentBytes || document.name.endsWith('.xml')))
      return findings.skip(document.name, 'not_kept');
    const text = await textOf(document, options.encoding);
    if (!/^\s*(\{|\[\s*[[{\]])/.test(text))
      return text.slice(0, 1000).includes('\0')
        ? undefined
        : takeTable(csvTable(text), document.name, among.length > 5);
    if (isAlone || /"resourceType"/.test(text.slice(0, 1000))) fhirDocuments.push(parseJson(text));
  }

  await withOpened(path, async (opened) => {
    if ('tables' in opened)
      return opened.tables.forEach((table, index, all) =>
        takeTable(table, all.length > 1 ? `sheet ${index + 1}` : ''),
      );
    const candidates = opened.isZip
      ? opened.documents.filter(({ name }) => /\.(csv|tsv|xml|json)$/i.test(name) && !NOT_OURS.test(name))
      : opened.documents;
    // Our own download holds everything twice, and its CSV files hold more than its FHIR bundle.
    const isOurs = candidates.some(({ name }) => name.endsWith('records.csv'));
    const documents = candidates.filter(({ name }) => !isOurs || !name.endsWith('fhir-bundle.json'));
    for (const document of documents) await take(document, documents);
  });
  // Apple's export is one person's, though each of their clinics knows them by another id.
  const ofOnePerson = findings.sources.has(APPLE_HEALTH)
    ? fhirDocuments.map((one) => [one])
    : [fhirDocuments];
  for (const documents of ofOnePerson)
    if (documents.length > 0) readFhir(documents, findings, options.timeZone);
  if (findings.sources.size === 0) {
    throw new UnreadableFile(
      'not_recognised',
      'This is not a FHIR bundle, a known export, or a table with a date column and a column of readings.',
    );
  }
  return findings;
}
