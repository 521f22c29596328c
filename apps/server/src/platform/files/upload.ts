import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '@campus/contract';
import { HOUR } from '@campus/domain/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { newId } from '../secrets.ts';

export async function scratchFile({ config }: Pick<Context, 'config'>): Promise<string> {
  const folder = join(config.DATA_DIR, 'scratch');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return join(folder, newId());
}

/** Streams the request's body to a file that lasts only as long as `use`. */
export async function withUpload<Result>(
  context: Context,
  request: FastifyRequest,
  maxBytes: number,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const tooLarge = new ApiError(413, 'too_large', `The file is larger than ${maxBytes / 2 ** 20} MB.`);
  if (Number(request.headers['content-length']) > maxBytes) throw tooLarge;
  if (!request.body) throw new ApiError(400, 'empty_file', 'The file is empty.');
  const path = await scratchFile(context);
  async function* limited(): AsyncGenerator<Buffer> {
    let size = 0;
    for await (const chunk of (request.body as Readable).iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      if ((size += chunk.length) > maxBytes) throw tooLarge;
      yield chunk;
    }
  }
  try {
    await pipeline(limited, createWriteStream(path, { mode: 0o600 }));
    return await use(path);
  } finally {
    // A body that is left half read would stall the next request on its connection.
    (request.body as Readable).resume();
    await rm(path, { force: true });
  }
}

/** Removes what a crash left behind. */
export async function sweepScratch(context: Context): Promise<void> {
  const folder = join(await scratchFile(context), '..');
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > HOUR) await rm(join(folder, name), { force: true });
  }
}
