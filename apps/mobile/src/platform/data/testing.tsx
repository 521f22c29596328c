import {
  ApiError,
  createApi,
  UNREACHABLE,
  type Collection,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@campus/contract';
import { consents, OWN_ROW_ID, preferences, profile, type Account } from '@campus/contract/accounts';
import { CAMPUS_SETTINGS_ID, campusSettings } from '@campus/contract/campus';
import { consentVersions, defaultPreferences } from '@campus/domain/accounts';
import type { Instant } from '@campus/domain/time';
import { LocalStore, type SqliteConnection } from '@campus/sync';
import type { ReactElement, ReactNode } from 'react';
import { online } from '../network/connectivity';
import type { Server } from '../network/server';
import { DataProvider } from './context';
import { createDataSource } from './source';

export interface TestMember {
  store: LocalStore;
  /** Pass as the `wrapper` of `render`. */
  Provider: (props: { children: ReactNode }) => ReactElement;
  /** Stores rows, and a balance, as a sync would. */
  receive: <Data>(
    collection: Collection<Data>,
    rows: Record<string, Data | null>,
    balance?: number,
  ) => Promise<void>;
  /** Answers a route; throw an `ApiError` to refuse. A route with no answer is unreachable. */
  answer: <R extends Route>(
    route: R,
    reply: (request: RouteRequest<R>) => RouteReply<R> | Promise<RouteReply<R>>,
  ) => void;
  setOnline: (online: boolean) => void;
}

function memoryConnection(): SqliteConnection {
  // Jest's resolver predates this module.
  const database = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(':memory:');
  return {
    query: (sql, parameters) => Promise.resolve({ rows: database.prepare(sql).all(...parameters) }),
    close: () => Promise.resolve(database.close()),
  };
}

/** An onboarded member with a real local store, for screen tests. */
export async function openTestMember({ now }: { now?: Instant } = {}): Promise<TestMember> {
  const account: Account = { id: 'member', email: 'member@example.edu', state: 'active', hasPassword: false };
  const store = await LocalStore.open({
    connection: memoryConnection(),
    clock: { now: () => now ?? Date.now() },
    initial: { deviceId: 'device', clockOffset: 0 },
  });
  const answers = new Map<Route, (request: never) => unknown>();
  const offline = createApi(() => Promise.reject(new Error('No answer was given for this route.')));
  const unreachable = (): never => {
    throw new ApiError(0, UNREACHABLE, 'Screen tests transfer no files.');
  };
  const server: Server = {
    api: async (route, ...input) =>
      (await (answers.has(route)
        ? answers.get(route)?.(input[0] as never)
        : offline(route, ...input))) as never,
    request: unreachable,
    transfer: unreachable,
  };
  const source = createDataSource(store, server.api, account.id);
  // A timer for each unused query would keep Jest from exiting.
  const { queries, mutations } = source.queries.getDefaultOptions();
  source.queries.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  const receive: TestMember['receive'] = (collection, byId, balance = store.state.balance) => {
    const rows = Object.entries(byId).map(([id, data]) => ({
      collection: collection.name,
      id,
      stamp: store.now(),
      data: data === null ? null : collection.schema.parse(data),
      ...(data !== null && { group: collection.group?.(data), sort: collection.sort?.(data) }),
    }));
    const cursor = { epoch: 'test', own: 0, published: 0 };
    return store.receive(
      [],
      { serverTime: store.now(), balance, cursor, more: false, outcomes: [], rows },
      0,
    );
  };
  await receive(profile, {
    [OWN_ROW_ID]: { birthYear: 1995, sex: 'female', heightCm: 165, interestGroup: 'activity' },
  });
  await receive(preferences, { [OWN_ROW_ID]: defaultPreferences });
  await receive(consents, { processing: { version: consentVersions.processing, givenAt: store.now() } });
  await receive(campusSettings, {
    [CAMPUS_SETTINGS_ID]: {
      name: 'Example University',
      timeZone: 'Asia/Seoul',
      contacts: [
        { kind: 'emergency', name: 'Emergency services', phone: '119' },
        { kind: 'clinic', name: 'Campus clinic', phone: '02-555-0100' },
        { kind: 'support', name: 'Counselling centre', phone: '02-555-0101' },
      ],
      maxOpenCoupons: 10,
    },
  });
  online.set(true);

  const value = { account, server, source };
  return {
    store,
    Provider: ({ children }) => <DataProvider value={value}>{children}</DataProvider>,
    receive,
    answer: (route, reply) => void answers.set(route, reply),
    setOnline: online.set,
  };
}
