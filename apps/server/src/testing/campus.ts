import type { Role } from '@campus/contract/staff';
import { CLIENT_HEADER, createApi, type Api, type Transport } from '@campus/contract';
import { consentVersions, defaultPreferences, type Profile } from '@campus/domain/accounts';
import type { Clock } from '@campus/domain/time';
import type { FastifyInstance } from 'fastify';
import { openCampus } from '../campus.ts';
import { createSession, onboard, provenMember } from '../features/accounts/index.ts';
import { postPoints } from '../features/points/index.ts';
import { createStaffSession, storeStaff } from '../features/staff/index.ts';
import { changeMembers } from '../features/sync/index.ts';
import { readConfig, type Environment } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { createHttpServer } from '../platform/http/server.ts';
import { createLog } from '../platform/log.ts';
import { Mailbox } from '../platform/mail/mailbox.ts';
import { newId } from '../platform/secrets.ts';
import { scratchStorage } from './database.ts';
import { openDevice, type TestDevice } from './device.ts';

export class TestClock implements Clock {
  /** Noon on Monday 4 January 2027 in Seoul. */
  time = Date.parse('2027-01-04T12:00+09:00');

  now(): number {
    return this.time;
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }
}

interface TestMember {
  id: string;
  email: string;
  token: string;
  api: Api;
  /** A new device of this member, not yet synced. */
  device(clock?: Clock): Promise<TestDevice>;
  grant(points: number): Promise<void>;
  balance(): Promise<number>;
}

export interface TestCampus {
  context: Context;
  app: FastifyInstance;
  /** Both of the server's clocks. */
  clock: TestClock;
  mailbox: Mailbox;
  logs: string[];
  /** Calls without signing in. */
  api: Api;
  transport(headers?: Record<string, string>): Transport;
  /** A member who is signed in and onboarded. */
  member(options?: { email?: string; profile?: Partial<Profile> }): Promise<TestMember>;
  /** Signed in, past the second factor. */
  staff(
    role?: Role,
    storeId?: string,
  ): Promise<{ id: string; email: string; api: Api; headers: Record<string, string> }>;
  close(): Promise<void>;
}

export const testSettings = {
  PUBLIC_URL: 'https://health.example.edu',
  ALLOWED_DOMAINS: 'example.edu',
  CAMPUS_TIME_ZONE: 'Asia/Seoul',
  SMTP_URL: 'smtp://mail.invalid',
  TRUSTED_PROXIES: '127.0.0.1',
  SECRET_KEY: 'a key for tests, and for nothing else',
};

export const testProfile: Profile = {
  birthYear: 1990,
  sex: 'female',
  heightCm: 165,
  interestGroup: 'activity',
};

export const injecting =
  (app: FastifyInstance, headers?: Record<string, string>): Transport =>
  async (request) => {
    const response = await app.inject({ ...request, headers: { ...request.headers, ...headers } });
    return { status: response.statusCode, text: () => Promise.resolve(response.body) };
  };

/** A whole server in this process: on SQLite, or on PostgreSQL where TEST_DATABASE_URL is set. Jobs run when asked. */
export async function startTestCampus({
  env = {},
  demo = false,
  postgres,
}: { env?: Environment; demo?: boolean; postgres?: string } = {}): Promise<TestCampus> {
  // Text sorts as on SQLite, whatever this machine's language.
  const storage = await scratchStorage(postgres, "template template0 lc_collate 'C'");
  const clock = new TestClock();
  const mailbox = new Mailbox();
  const logs: string[] = [];
  const log = createLog('debug', { write: (line) => void logs.push(line) });
  const config = readConfig({ ...testSettings, ...storage.env, ...env }, { demo });
  const context = await openCampus({ config, clock, wallClock: clock, mailer: mailbox, log });
  const app = await createHttpServer(context);
  let members = 0;

  const transport: TestCampus['transport'] = (headers) => injecting(app, headers);

  const member: TestCampus['member'] = async ({ email = `member${++members}@example.edu`, profile } = {}) => {
    const { id, token } = await context.db.write(async (tx) => {
      const proven = await provenMember(context, tx, email);
      const device = { kind: 'phone', name: 'Test phone' } as const;
      return {
        id: proven.id,
        token: await createSession(context, tx, { member: proven, device, method: 'mail' }),
      };
    });
    await onboard(context, id, {
      profile: { ...testProfile, ...profile },
      preferences: defaultPreferences,
      consentVersion: consentVersions.processing,
    });
    const api = createApi(transport({ authorization: `Bearer ${token}` }));
    return {
      id,
      email,
      token,
      api,
      device: (deviceClock = clock) => openDevice(id, api, deviceClock),
      async grant(delta) {
        await changeMembers(context, [id], (changes) =>
          postPoints(changes, [{ memberId: id, reason: 'adjustment', refId: newId(), delta }]),
        );
      },
      balance: async () =>
        (
          await context.db.read
            .selectFrom('members')
            .select('balance')
            .where('id', '=', id)
            .executeTakeFirstOrThrow()
        ).balance,
    };
  };

  return {
    context,
    app,
    clock,
    mailbox,
    logs,
    api: createApi(transport()),
    transport,
    member,
    async staff(role = 'operator', storeId) {
      const [email, page] = [
        `${role}${++members}@example.edu`,
        role === 'clerk' ? 'store' : 'console',
      ] as const;
      const id = await storeStaff(context, null, { email, role, storeId, disabled: false });
      const headers = {
        cookie: `__Host-campus_${page}=${await createStaffSession(context, id, page, true)}`,
        [CLIENT_HEADER]: '1',
      };
      return { id, email, headers, api: createApi(transport(headers)) };
    },
    async close() {
      await app.close();
      await context.db.close();
      await storage.remove();
    },
  };
}
