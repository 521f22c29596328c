import { DatabaseSync } from 'node:sqlite';
import { createApi } from '@campus/contract';
import { LocalStore, SyncEngine, type SqliteConnection } from '@campus/sync';
import { nodeSqliteConnection } from '../../platform/database/sqlite-connection.ts';

/** A phone or browser with one database per account, which can crash before or after any statement. */
export class SimulatedDevice {
  skew = 0;
  /** Whose data is open. */
  accountId: string;
  /** Whose sign-in goes with a request. A browser's cookie can turn into another account's under an open tab. */
  cookie: string;
  store: LocalStore;
  engine: SyncEngine;
  life = { isOver: false };
  readonly disks = new Map<string, { database: DatabaseSync; connection: SqliteConnection }>();
  private readonly name: string;
  private readonly world;
  private openings = 0;

  constructor(name: string, world) {
    this.name = name;
    this.world = world;
  }

  get disk(): DatabaseSync {
    return this.disks.get(this.accountId).database;
  }

  async open(accountId = this.accountId): Promise<void> {
    const { clock, faulty, random, send, without } = this.world;
    this.engine?.stop();
    this.accountId = this.cookie = accountId;
    if (!this.disks.has(accountId)) {
      const database = new DatabaseSync(':memory:');
      this.disks.set(accountId, { database, connection: nodeSqliteConnection(database) });
    }
    const { database, connection } = this.disks.get(accountId);
    const life = (this.life = { isOver: false });
    let isOpen = false;
    function mayCrash(): void {
      life.isOver ||= isOpen && faulty(0.005);
      if (!life.isOver) return;
      if (database.isTransaction) database.exec('rollback');
      throw new Error('The device crashed.');
    }
    /** An edit is one statement. This lets a crash fall between its rows and their queue entries. */
    async function editInTwoSteps(sql, values) {
      const { last } = database.prepare('select coalesce(max(entry), 0) as last from queue').get();
      const result = await connection.query(sql, values);
      life.isOver ||= isOpen && faulty(0.05);
      if (life.isOver) database.prepare('delete from queue where entry > ?').run(last);
      mayCrash();
      return result;
    }
    async function query(sql, values) {
      mayCrash();
      if (without === 'transactions on the device') {
        if (/^(begin|commit)/.test(sql)) return { rows: [] };
        if (sql.startsWith('insert into edits')) return editInTwoSteps(sql, values);
      }
      const result = await connection.query(sql, values);
      mayCrash();
      return result;
    }
    this.store = await LocalStore.open({
      connection: { ...connection, query },
      clock: { now: () => clock.now() + this.skew },
      initial: { deviceId: `${this.name}${this.openings++}`, clockOffset: 0 },
    });
    this.engine = new SyncEngine({
      store: this.store,
      api: createApi((request) => send(request, this.cookie)),
      accountId,
      pageRows: random.pick([2, 5, 1000, 1000]),
    });
    isOpen = true;
  }

  /** What signing out does. */
  wipe(): void {
    this.engine.stop();
    this.disk.close();
    this.disks.delete(this.accountId);
  }
}
