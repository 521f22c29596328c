import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ApiError } from '@campus/contract';
import { getLessonImage, uploadLessonImage } from '@campus/contract/lessons';
import { LESSON_IMAGE_PATH, lessonLimits } from '@campus/domain/lessons';
import type { Context } from '../../platform/context.ts';
import { withUpload } from '../../platform/files/upload.ts';
import { endpoint, RawReply, type Endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';
import { audited } from '../staff/index.ts';

/** An upload is never SVG, which can carry scripts. */
const ALLOWED = ['image/png', 'image/jpeg', 'image/webp'];

export const imageEndpoints = (context: Context): Endpoint[] => [
  endpoint(uploadLessonImage, async ({ request, caller }) => {
    const bytes = await withUpload(context, request, lessonLimits.imageBytes, (path) => readFile(path));
    const { fileTypeFromBuffer } = await import('file-type');
    const media_type = (await fileTypeFromBuffer(bytes))?.mime ?? '';
    if (!ALLOWED.includes(media_type))
      throw new ApiError(415, 'not_an_image', 'Use a PNG, JPEG or WebP image.');
    const id = hash('sha256', bytes, 'base64url');
    await audited(context, caller, { action: 'image.add', subject: id }, (tx) =>
      tx
        .insertInto('lesson_images')
        .values({ id, media_type, base64: bytes.toString('base64') })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return { path: LESSON_IMAGE_PATH + id };
  }),
  endpoint(getLessonImage, async ({ params }) => {
    const drawn = (await import('./starter/index.ts')).starterPictures.get(params.id);
    if (drawn)
      return new RawReply(drawn, {
        'content-type': 'image/svg+xml',
        'cache-control': 'public, max-age=604800',
      });
    const image = await context.db.read
      .selectFrom('lesson_images')
      .selectAll()
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('image'));
    return new RawReply(Buffer.from(image.base64, 'base64'), {
      'content-type': image.media_type,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }),
];
