import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { encodings, type Encoding } from '@campus/domain/encodings';
import { importLimits, UnreadableFile } from '@campus/domain/imports';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import yauzl from 'yauzl';
import { csvTable, workbookTables, type Table } from './table.ts';

/** A file, or one inside a zip. */
export interface Document {
  name: string;
  size: number;
  open(): Promise<Readable>;
}

/** Health exports pack to about a twentieth; far beyond that is a zip bomb. */
const MAX_PACKING = 200;
const WORKBOOK_BYTES = 2 * importLimits.documentBytes;

const tooLarge = (what: string, bytes: number): UnreadableFile =>
  new UnreadableFile('too_large', `${what} is over the size limit of ${bytes / 2 ** 20} MB.`);

const UNREADABLE_LETTER = '\uFFFD';

function decodeText(bytes: Buffer, encoding: Encoding | undefined): string {
  const text = legacyHookDecode(bytes, encoding);
  const lostLetters = text.includes(UNREADABLE_LETTER) && !bytes.includes(UNREADABLE_LETTER);
  // A file with a zero byte, such as a PDF, is not text in any of the encodings on offer.
  if (!lostLetters || encoding || bytes.includes(0)) return text;
  throw new UnreadableFile('question', 'The file is not in UTF-8, and does not say which encoding it has.', {
    about: 'encoding',
    options: [...encodings],
    example: '',
  });
}

export async function textOf(document: Document, encoding?: Encoding): Promise<string> {
  if (document.size > importLimits.documentBytes) throw tooLarge('The file', importLimits.documentBytes);
  return decodeText(await buffer(await document.open()), encoding);
}

export async function startOf(document: Document): Promise<Buffer> {
  for await (const chunk of await document.open()) return chunk as Buffer;
  return Buffer.alloc(0);
}

export type Opened = { tables: Table[] } | { documents: Document[]; isZip: boolean };

/** yauzl holds every entry to the size that it declares, so the sums here can be believed. */
async function documentsInZip(zip: yauzl.ZipFile, packedBytes: number): Promise<Document[]> {
  if (zip.entryCount > importLimits.zipEntries)
    throw new UnreadableFile('too_large', `The zip holds more than ${importLimits.zipEntries} files.`);
  const documents: Document[] = [];
  for await (const entry of zip.eachEntry()) {
    if (entry.isEncrypted())
      throw new UnreadableFile(
        'not_recognised',
        'The zip has a password. Unpack it, and import the file inside.',
      );
    documents.push({
      name: entry.fileName,
      size: entry.uncompressedSize,
      open: () => zip.openReadStreamPromise(entry),
    });
  }
  const unpacked = documents.reduce((sum, { size }) => sum + size, 0);
  if (unpacked > importLimits.unpackedBytes) throw tooLarge('The unpacked zip', importLimits.unpackedBytes);
  if (unpacked > 2 ** 26 && unpacked > MAX_PACKING * packedBytes)
    throw new UnreadableFile(
      'too_large',
      `The zip unpacks to more than ${MAX_PACKING} times its size, which no export does.`,
    );
  return documents;
}

export async function withOpened<Result>(
  path: string,
  use: (opened: Opened) => Promise<Result>,
): Promise<Result> {
  const { size } = await stat(path);
  if (size === 0) throw new UnreadableFile('empty_file', 'The file is empty.');
  if (size > importLimits.uploadBytes) throw tooLarge('The file', importLimits.uploadBytes);
  const file: Document = { name: '', size, open: () => Promise.resolve(createReadStream(path)) };
  if ((await startOf(file)).toString('latin1', 0, 4) !== 'PK\x03\x04')
    return use({ documents: [file], isZip: false });

  let zip: yauzl.ZipFile | undefined;
  try {
    zip = await yauzl.openPromise(path, { autoClose: false });
    const documents = await documentsInZip(zip, size);
    if (!documents.some(({ name }) => name === 'xl/workbook.xml'))
      return await use({ documents, isZip: true });
    if (documents.reduce((sum, document) => sum + document.size, 0) > WORKBOOK_BYTES)
      throw tooLarge('The unpacked workbook', WORKBOOK_BYTES);
    return await use({ tables: await workbookTables(path) });
  } catch (error) {
    throw error instanceof UnreadableFile
      ? error
      : new UnreadableFile('cut_short', 'The zip is damaged or cut short.');
  } finally {
    zip?.close();
  }
}

/** The sheets of a workbook, or a CSV file as one sheet. */
export const openTables = (path: string, encoding?: Encoding): Promise<Table[]> =>
  withOpened(path, async (opened) =>
    'tables' in opened ? opened.tables : [csvTable(decodeText(await readFile(path), encoding))],
  );
