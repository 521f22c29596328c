import { ApiError } from '@campus/contract';
import { advanceImport, forgetImport, previewImport } from '@campus/contract/imports';
import { importLimits } from '@campus/domain/imports';
import { HOUR, isTimeZone } from '@campus/domain/time';
import type { Feature } from '../../platform/context.ts';
import { sweepScratch, withUpload } from '../../platform/files/upload.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { countHit } from '../../platform/rate-limit.ts';
import { requireRoom } from '../allowances/index.ts';
import { advance, forget } from './applying.ts';
import { previewFile, sweepPreviews } from './previewing.ts';

export const importsFeature: Feature = {
  name: 'imports',
  endpoints: (context) => [
    endpoint(previewImport, async ({ query, caller, request }) => {
      if (!isTimeZone(query.timeZone))
        throw new ApiError(400, 'invalid_request', 'timeZone is not a known time zone.');
      await countHit(context, { name: 'import', hits: 60, per: HOUR }, caller.id);
      await requireRoom(context, caller.id);
      return withUpload(context, request, importLimits.uploadBytes, (path) =>
        previewFile(context, caller.id, path, query),
      );
    }),
    endpoint(advanceImport, async ({ params, body, caller }) => ({
      percent: await advance(context, caller.id, params.id, body.applied),
    })),
    endpoint(forgetImport, async ({ params, caller }) => {
      await forget(context, caller.id, params.id);
      return {};
    }),
  ],
  jobs: [
    { name: 'sweep-previews', schedule: '*/15 * * * *', run: sweepPreviews },
    { name: 'sweep-scratch', schedule: '*/15 * * * *', run: sweepScratch },
  ],
};
