import { idSchema, type Collection, type Row } from '@campus/contract';
import type { Change, Cursor, SyncReply } from '@campus/contract/sync';
import type { Clock, Instant } from '@campus/domain/time';
import { openDeviceDatabase, readLocal, writeLocal, type DeviceDatabase } from './database.ts';
import { applyReply, nextChanges } from './queue.ts';
import type { SqliteConnection } from './sqlite-dialect.ts';
import { nextStamp } from './stamps.ts';

const STATE_KEY = 'sync';

export interface SyncState {
  deviceId: string;
  cursor: Cursor | null;
  /** The server's clock minus this device's. */
  clockOffset: number;
  balance: number;
  /** When this device last held everything. Absent until the first sync is complete. */
  syncedAt?: Instant;
}

/** Rows of one group (the empty one for a collection without groups), with `from <= sort < to`. */
export interface RowQuery {
  group?: string;
  from?: number;
  to?: number;
  order?: 'asc' | 'desc';
  limit?: number;
}

export interface RefusedEdit extends Row<unknown> {
  entry: number;
  collection: string;
  reason: string;
}

export interface StoreEvent {
  source: 'edit' | 'sync' | 'attention';
  /** The collections whose rows may have changed. */
  collections: ReadonlySet<string> | 'all';
}

export interface StoreOptions {
  connection: SqliteConnection;
  /** The device's own clock, uncorrected. */
  clock: Clock;
  /** Used only if the database is new. */
  initial: Pick<SyncState, 'deviceId' | 'clockOffset'>;
}

const parsed = <Data>({ id, data }: { id: string; data: string | null }): Row<Data> => ({
  id,
  data: JSON.parse(data ?? 'null') as Data,
});

/** One account's rows and queue on one device. As a `Clock` it gives the server's time. */
export class LocalStore implements Clock {
  readonly db: DeviceDatabase;
  readonly deviceClock: Clock;
  state: SyncState;
  private readonly listeners = new Set<(event: StoreEvent) => void>();

  private constructor(db: DeviceDatabase, deviceClock: Clock, state: SyncState) {
    this.db = db;
    this.deviceClock = deviceClock;
    this.state = state;
  }

  static async open({ connection, clock, initial }: StoreOptions): Promise<LocalStore> {
    const db = await openDeviceDatabase(connection);
    let state = await readLocal<SyncState>(db, STATE_KEY);
    if (!state) await writeLocal(db, STATE_KEY, (state = { ...initial, cursor: null, balance: 0 }));
    return new LocalStore(db, clock, state);
  }

  now(): Instant {
    return this.deviceClock.now() + this.state.clockOffset;
  }

  subscribe(listener: (event: StoreEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async get<Data>(collection: Collection<Data>, id: string): Promise<Data | undefined> {
    const row = await this.live(collection).where('id', '=', id).executeTakeFirst();
    return row && parsed<Data>(row).data;
  }

  /** Without a `group`, a collection that has groups is listed whole, which needs a sort of all its rows. */
  async list<Data>(collection: Collection<Data>, query: RowQuery = {}): Promise<Row<Data>[]> {
    const { group = collection.group ? undefined : '', from, to, order = 'asc', limit } = query;
    let rows = this.live(collection).orderBy('sort', order).orderBy('id', order);
    if (group !== undefined) rows = rows.where('grouping', '=', group);
    if (from !== undefined) rows = rows.where('sort', '>=', from);
    if (to !== undefined) rows = rows.where('sort', '<', to);
    if (limit !== undefined) rows = rows.limit(limit);
    return (await rows.execute()).map(parsed<Data>);
  }

  /** Throws if the data does not fit the collection's schema. */
  put<Data>(collection: Collection<Data, 'device'>, id: string, data: Data): Promise<void> {
    return this.write(collection, [{ id, data }]);
  }

  remove<Data>(collection: Collection<Data, 'device'>, id: string): Promise<void> {
    return this.write(collection, [{ id, data: null }]);
  }

  /** Saves (or, for null, deletes) several rows. They commit together with their queue entries. */
  async write<Data>(collection: Collection<Data, 'device'>, edits: Row<Data | null>[]): Promise<void> {
    await this.db.transaction().execute(async (tx) => {
      for (const edit of edits) {
        const key = { collection: collection.name, id: idSchema.parse(edit.id) };
        const data = edit.data === null ? null : collection.schema.parse(edit.data);
        const edited = await tx
          .selectFrom('rows')
          .select('stamp')
          .where((stored) => stored.and(key))
          .executeTakeFirst();
        const json = data === null ? null : JSON.stringify(data);
        const entry = { ...key, stamp: nextStamp(this.now(), edited?.stamp), data: json };
        const grouping = (data === null ? undefined : collection.group?.(data)) ?? '';
        const sort = (data === null ? undefined : collection.sort?.(data)) ?? 0;
        const row = { ...entry, grouping, sort };
        await tx
          .insertInto('rows')
          .values(row)
          .onConflict((conflict) => conflict.doUpdateSet(row))
          .execute();
        await tx.insertInto('queue').values(entry).execute();
      }
    });
    this.emit({ source: 'edit', collections: new Set([collection.name]) });
  }

  async pendingCount(): Promise<number> {
    const { count } = await this.db
      .selectFrom('queue')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }

  /** The unanswered edits of a collection, oldest first; `data` is null for a delete. */
  async pending<Data>(collection: Collection<Data>): Promise<Row<Data | null>[]> {
    const entries = this.db
      .selectFrom('queue')
      .select(['id', 'data'])
      .where('collection', '=', collection.name);
    return (await entries.orderBy('entry').execute()).map(parsed<Data | null>);
  }

  async needsAttention(): Promise<RefusedEdit[]> {
    const refused = await this.db.selectFrom('attention').selectAll().orderBy('entry').execute();
    return refused.map((edit) => ({ ...edit, ...parsed(edit) }));
  }

  async dismiss(entry: number): Promise<void> {
    await this.db.deleteFrom('attention').where('entry', '=', entry).execute();
    this.emit({ source: 'attention', collections: new Set() });
  }

  /** A value that stays on this device, such as a draft. */
  getLocal<Value>(key: string): Promise<Value | undefined> {
    return readLocal<Value>(this.db, `app:${key}`);
  }

  /** Undefined removes the value. */
  setLocal(key: string, value: unknown): Promise<void> {
    return writeLocal(this.db, `app:${key}`, value);
  }

  nextChanges(): Promise<Change[]> {
    return nextChanges(this.db);
  }

  /** Outcomes, rows and cursor commit together, so a crash at any point only repeats a request. */
  async receive(sent: Change[], reply: SyncReply, clockOffset: number): Promise<void> {
    const state: SyncState = {
      ...this.state,
      cursor: reply.cursor,
      balance: reply.balance,
      clockOffset,
      ...(!reply.more && { syncedAt: reply.serverTime }),
    };
    await this.db.transaction().execute(async (tx) => {
      await applyReply(tx, sent, reply);
      await writeLocal(tx, STATE_KEY, state);
    });
    this.state = state;
    const touched = new Set([...sent, ...reply.rows].map((row) => row.collection));
    this.emit({ source: 'sync', collections: reply.offerAgain ? 'all' : touched });
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.db.destroy();
  }

  private live(collection: Collection) {
    return this.db
      .selectFrom('rows')
      .select(['id', 'data'])
      .where('collection', '=', collection.name)
      .where('data', 'is not', null);
  }

  private emit(event: StoreEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
