import { ApiError, errorCode, UNREACHABLE, type Api } from '@campus/contract';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';
import type { LocalStore } from './store.ts';

/** The code of a sync that failed on the device itself, as with a full disk. */
export const STORAGE_FAILED = 'storage_failed';

/** A run that brings this many rows shows its progress, and ends by preparing what is worked out from them. */
export const LARGE_PULL = 1000;

export interface SyncStatus {
  running: boolean;
  /** Rows received so far in this run, for showing progress. */
  received: number;
  /** Why the last run failed: `unreachable`, `storage_failed` or the server's reason code. */
  problem?: string;
}

export interface EngineOptions {
  store: LocalStore;
  api: Api;
  accountId: string;
  pageRows?: number;
}

/** Exchanges the queue for the server's changes, one request at a time. The app decides when. */
export class SyncEngine {
  status: SyncStatus = { running: false, received: 0 };
  private preparation: (() => Promise<void>) | undefined;
  private readonly options: EngineOptions;
  private readonly listeners = new Set<(status: SyncStatus) => void>();
  private run: Promise<SyncStatus> | undefined;
  private askedAgain = false;
  private stopped = false;

  constructor(options: EngineOptions) {
    this.options = options;
  }

  subscribe(listener: (status: SyncStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves, and never rejects, once a request made after this call has been answered or has failed. */
  sync(): Promise<SyncStatus> {
    this.askedAgain = true;
    return (this.run ??= this.runToEnd());
  }

  afterLargePull(prepare: () => Promise<void>): void {
    this.preparation = prepare;
  }

  /** A reply that arrives after this is discarded. */
  stop(): void {
    this.stopped = true;
    this.listeners.clear();
  }

  private async runToEnd(): Promise<SyncStatus> {
    // Lets `sync` note this run before it can end, and edits of one tick share a request.
    await Promise.resolve();
    this.report({ ...this.status, running: true, received: 0 });
    let problem: string | undefined;
    while (this.askedAgain && !this.stopped) {
      this.askedAgain = false;
      try {
        if (await this.exchange()) this.askedAgain = true;
        problem = undefined;
      } catch (error) {
        problem = errorCode(error) ?? STORAGE_FAILED;
      }
    }
    this.run = undefined;
    this.report({ running: false, received: 0, ...(problem && { problem }) });
    return this.status;
  }

  /** One request. Tells whether another is needed. */
  private async exchange(): Promise<boolean> {
    const { store, api, accountId, pageRows } = this.options;
    const { deviceId, cursor } = store.state;
    const changes = await store.nextChanges();
    if (this.stopped) return false;
    const reply = await api(sync, {
      body: { protocol: SYNC_PROTOCOL, accountId, deviceId, cursor, changes, limit: pageRows },
    });
    if (this.stopped) return false;
    if (changes.length > 0 && !reply.outcomes.some(({ entry }) => entry === changes[0]?.entry)) {
      throw new ApiError(0, UNREACHABLE, 'The reply did not answer this request.');
    }
    // Measured on arrival, the estimate runs behind the server by the reply's travel and never ahead of it.
    await store.receive(changes, reply, reply.serverTime - store.deviceClock.now());
    this.report({ running: true, received: this.status.received + reply.rows.length });
    if (!reply.more && this.status.received >= LARGE_PULL) await this.preparation?.();
    return reply.more || (await store.pendingCount()) > 0;
  }

  private report(status: SyncStatus): void {
    this.status = status;
    for (const listener of this.listeners) listener(status);
  }
}
