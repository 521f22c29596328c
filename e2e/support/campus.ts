import { join } from 'node:path';
import { createApi, type Api } from '@campus/contract';
import { completeOnboarding, requestSignInMail, signInWithCode } from '@campus/contract/accounts';
import { advanceDemoDay, getDemo, readDemoMail } from '@campus/contract/demo';
import { passSecondFactor, requestStaffMail, signInStaff } from '@campus/contract/staff';
import { consentVersions, defaultPreferences } from '@campus/domain/accounts';
import type { BrowserContext } from '@playwright/test';
import { scratchStorage } from '../../apps/server/src/testing/database.ts';
import { startProcess } from '../../apps/server/src/testing/server-process.ts';

/** A zone in which it is about noon, so that no test straddles the campus's midnight. */
const hoursAhead = 12 - new Date().getUTCHours();
export const NOON_ZONE = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;

/** The real `demo` command, with a data folder of its own. */
export async function startDemo({ empty = true, env = {} } = {}) {
  const storage = await scratchStorage('');
  const server = await startProcess(
    [join(import.meta.dirname, '../../apps/server/src/main.ts'), 'demo', ...(empty ? ['--empty'] : [])],
    { ...storage.env, CAMPUS_TIME_ZONE: NOON_ZONE, ...env },
  );
  const apiWith = (headers = {}): Api =>
    createApi(({ url, ...request }) =>
      fetch(server.url + url, { ...request, headers: { ...request.headers, ...headers } }),
    );
  const api = apiWith();
  const mailTo = async (to: string) => (await api(readDemoMail, { query: { to } })).mails[0]?.text ?? '';
  const codeFor = async (to: string) => /\d{8}/.exec(await mailTo(to))?.[0] ?? '';
  const factorOf = async (email: string) =>
    (await api(getDemo)).staff.find((one) => one.email === email)?.code ?? '';
  const staffApi = (context: BrowserContext): Api =>
    createApi(async ({ url, body, ...request }) => {
      const response = await context.request.fetch(server.url + url, { ...request, data: body });
      return { status: response.status(), text: () => response.text() };
    });
  const profile = { birthYear: 1985, sex: 'male', heightCm: 175, interestGroup: 'bloodSugar' } as const;

  return {
    url: server.url,
    api,
    mailTo,
    codeFor,
    factorOf,
    staffApi,
    async nextDay(days = 1) {
      for (let day = 0; day < days; day++) await api(advanceDemoDay);
    },
    /** An onboarded account, and its API. */
    async member(email: string) {
      await api(requestSignInMail, { body: { email, language: 'en' } });
      const { token, account } = await api(signInWithCode, {
        body: { email, code: await codeFor(email), device: { kind: 'phone', name: 'Test phone' } },
      });
      const own = apiWith({ authorization: `Bearer ${token}` });
      await own(completeOnboarding, {
        body: { profile, preferences: defaultPreferences, consentVersion: consentVersions.processing },
      });
      return { id: account.id, api: own };
    },
    /** Signs a browser in as staff without its forms. */
    async staff(context: BrowserContext, email: string, page: 'console' | 'store' = 'console') {
      const own = staffApi(context);
      await own(requestStaffMail, { body: { page, email, language: 'en' } });
      await own(signInStaff, { body: { page, proof: { email, code: await codeFor(email) } } });
      if (page === 'console') await own(passSecondFactor, { body: { code: await factorOf(email) } });
      return own;
    },
    async stop() {
      await server.stop('SIGKILL');
      await storage.remove();
    },
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;
