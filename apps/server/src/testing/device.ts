import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import type { Api } from '@campus/contract';
import type { Clock } from '@campus/domain/time';
import { LocalStore, SyncEngine } from '@campus/sync';
import { nodeSqliteConnection } from '../platform/database/sqlite-connection.ts';

export interface TestDevice {
  store: LocalStore;
  engine: SyncEngine;
  /** Throws if the sync fails. */
  sync(): Promise<void>;
}

/** The app's real store and engine, on an in-memory database. */
export async function openDevice(accountId: string, api: Api, clock: Clock): Promise<TestDevice> {
  const connection = nodeSqliteConnection(new DatabaseSync(':memory:'));
  const store = await LocalStore.open({
    connection,
    clock,
    initial: { deviceId: randomUUID(), clockOffset: 0 },
  });
  const engine = new SyncEngine({ store, api, accountId });
  return {
    store,
    engine,
    async sync() {
      const { problem } = await engine.sync();
      if (problem) throw new Error(`Sync failed: ${problem}`);
    },
  };
}
