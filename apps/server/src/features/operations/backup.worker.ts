import { createCipheriv, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { answerParent } from '../../platform/files/worker.ts';
import { BACKUP_MARK, IV_BYTES, type BackupJob } from './backup-format.ts';

await answerParent(async ({ database, snapshot, target, key }: BackupJob) => {
  // One read transaction, so writers go on meanwhile.
  const source = new DatabaseSync(database, { readOnly: true, timeout: 5000 });
  try {
    source.exec('pragma synchronous = off');
    source.prepare('vacuum into ?').run(snapshot);
  } finally {
    source.close();
  }
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  async function* framed(sealed: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    yield Buffer.concat([BACKUP_MARK, iv]);
    yield* sealed;
    yield cipher.getAuthTag();
  }
  await pipeline(
    createReadStream(snapshot),
    createGzip({ level: 1 }),
    cipher,
    framed,
    createWriteStream(target),
  );
});
