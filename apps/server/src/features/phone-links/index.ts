import { androidLinks, appleLinks } from '@campus/contract/operations';
import type { Feature } from '../../platform/context.ts';
import { endpoint, RawReply } from '../../platform/http/endpoint.ts';

const json = (value: unknown): RawReply => new RawReply(JSON.stringify(value));

/** Phones ask for these before they let an app open this server's links. */
export const phoneLinksFeature: Feature = {
  name: 'phone-links',
  endpoints: ({ config: { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } }) => [
    endpoint(appleLinks, () =>
      json({
        applinks: {
          details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: [{ '/': '/sign-in/link' }] }] : [],
        },
      }),
    ),
    endpoint(androidLinks, () => {
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      };
      return json(
        ANDROID_APP_ID ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [],
      );
    }),
  ],
};
