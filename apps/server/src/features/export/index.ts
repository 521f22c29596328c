import { downloadData } from '@campus/contract/export';
import { HOUR } from '@campus/domain/time';
import type { Feature } from '../../platform/context.ts';
import { endpoint, RawReply } from '../../platform/http/endpoint.ts';
import { countHit } from '../../platform/rate-limit.ts';

export const exportFeature: Feature = {
  name: 'export',
  endpoints: (context) => [
    endpoint(downloadData, async ({ caller }) => {
      await countHit(context, { name: 'export', hits: 20, per: HOUR }, caller.id);
      const { archiveOf } = await import('./archive.ts');
      return new RawReply(archiveOf(context, caller.id), {
        'content-disposition': 'attachment; filename="campus-health.zip"',
      });
    }),
  ],
};
