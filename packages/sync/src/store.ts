import { idSchema, type Collection, type Row } from '@campus/contract';
import type { Change, Cursor, SyncReply } from '@campus/contract/sync';
import type { Clock, Instant } from '@campus/domain/time';
import type { DeviceDatabase, SqliteConnection } from './connection.ts';
import { openDeviceDatabase, readLocal, writeLocal } from './database.ts';
import { applyReply, nextChanges } from './queue.ts';

const STATE_KEY = 'sync';
const LIVE_ROWS = 'select id, data from rows where collection = ? and data is not null';

const EDITING =
  'insert into edits select ?, value ->> 0, ?, value ->> 1, value ->> 2, value ->> 3 from json_each(?)';

interface StoredRow {
  id: string;
  data: string | null;
}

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
  /** For an edit: the rows as they were committed, with null for a deleted one. */
  edits?: Row<unknown>[];
}

export interface StoreOptions {
  connection: SqliteConnection;
  /** The device's own clock, uncorrected. */
  clock: Clock;
  /** Used only if the database is new. */
  initial: Pick<SyncState, 'deviceId' | 'clockOffset'>;
}

const parsed = <Data>({ id, data }: StoredRow): Row<Data> => ({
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
    let state = await readLocal<SyncState>(db.query, STATE_KEY);
    if (!state) await writeLocal(db.query, STATE_KEY, (state = { ...initial, cursor: null, balance: 0 }));
    // Run empty, the statement is prepared before the first save waits for it.
    await db.query(EDITING, '', 0, '[]');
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
    const [row] = await this.db.query<StoredRow>(`${LIVE_ROWS} and id = ?`, collection.name, id);
    return row && parsed<Data>(row).data;
  }

  /** Without a `group`, a collection that has groups is listed whole, which needs a sort of all its rows. */
  async list<Data>(collection: Collection<Data>, query: RowQuery = {}): Promise<Row<Data>[]> {
    const {
      group = collection.group ? undefined : '',
      from = Number.MIN_SAFE_INTEGER,
      to = Number.MAX_SAFE_INTEGER,
      order = 'asc',
      limit = -1,
    } = query;
    const inGroup = group === undefined ? [] : [group];
    const rows = await this.db.query<StoredRow>(
      `${LIVE_ROWS} ${inGroup.length > 0 ? 'and grouping = ?' : ''} and sort >= ? and sort < ?
       order by sort ${order}, id ${order} limit ?`,
      collection.name,
      ...inGroup,
      from,
      to,
      limit,
    );
    return rows.map(parsed<Data>);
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
    const rows = edits.map(({ id, data }) => ({
      id: idSchema.parse(id),
      data: data === null ? null : collection.schema.parse(data),
    }));
    const placed = rows.map(({ id, data }) =>
      data === null
        ? [id, '', 0, null]
        : [id, collection.group?.(data) ?? '', collection.sort?.(data) ?? 0, data],
    );
    await this.db.query(
      EDITING,
      collection.name,
      // A clock can be set before 1970, and a stamp is never negative.
      Math.max(1, Math.floor(this.now())),
      JSON.stringify(placed),
    );
    this.emit({ source: 'edit', collections: new Set([collection.name]), edits: rows });
  }

  async pendingCount(): Promise<number> {
    return (await this.db.query<{ count: number }>('select count(*) as count from queue'))[0]?.count ?? 0;
  }

  /** The unanswered edits of a collection, oldest first; `data` is null for a delete. */
  async pending<Data>(collection: Collection<Data>): Promise<Row<Data | null>[]> {
    const entries = await this.db.query<StoredRow>(
      'select id, data from queue where collection = ? order by entry',
      collection.name,
    );
    return entries.map(parsed<Data | null>);
  }

  async needsAttention(): Promise<RefusedEdit[]> {
    const refused = await this.db.query<RefusedEdit & StoredRow>('select * from attention order by entry');
    return refused.map((edit) => ({ ...edit, ...parsed(edit) }));
  }

  async dismiss(entry: number): Promise<void> {
    await this.db.query('delete from attention where entry = ?', entry);
    this.emit({ source: 'attention', collections: new Set() });
  }

  /** A value that stays on this device, such as a draft. */
  getLocal<Value>(key: string): Promise<Value | undefined> {
    return readLocal<Value>(this.db.query, `app:${key}`);
  }

  /** Undefined removes the value. */
  setLocal(key: string, value: unknown): Promise<void> {
    return writeLocal(this.db.query, `app:${key}`, value);
  }

  nextChanges(): Promise<Change[]> {
    return nextChanges(this.db.query);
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
    await this.db.transaction(async (query) => {
      await applyReply(query, sent, reply);
      await writeLocal(query, STATE_KEY, state);
    });
    this.state = state;
    const touched = new Set([...sent, ...reply.rows].map((row) => row.collection));
    this.emit({ source: 'sync', collections: reply.offerAgain ? 'all' : touched });
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.db.close();
  }

  private emit(event: StoreEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
