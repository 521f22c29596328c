import { expect, test } from 'vitest';
import { campusForTest } from '../../testing/index.ts';

test('no reply of the API can run as a page, whether it answers, refuses or finds nothing', async () => {
  const { app } = await campusForTest();
  for (const url of ['/api/campus', '/api/account', '/api/nothing']) {
    expect((await app.inject(url)).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  }
});
