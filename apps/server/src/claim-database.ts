import { CommandError } from './platform/command.ts';
import type { Config } from './platform/config.ts';
import type { Feature } from './platform/context.ts';
import type { Database, Sql } from './platform/database/index.ts';
import { resealMail } from './platform/mail/queue.ts';
import { keyedHash, keysOf, newId, seal, unseal } from './platform/secrets.ts';

declare module './platform/context.ts' {
  interface Feature {
    /** Moves what the feature keeps under OLD_SECRET_KEY to SECRET_KEY, in the transaction that changes the key. */
    onKeyChanged?(tx: Sql, reseal: (sealed: string) => string): Promise<void>;
  }
}

/** Refuses data that is not this campus's, and moves data under the old key to the new one. */
export function claimDatabase(db: Database, config: Config, features: readonly Feature[]): Promise<void> {
  const kind = config.demo ? 'demo' : 'real';
  const key_check = keyedHash(config, 'check');
  return db.write(async (tx) => {
    await tx
      .insertInto('campus_state')
      .values({ id: 1, kind, epoch: newId(), key_check, published_version: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const state = await db
      .forUpdate(tx.selectFrom('campus_state').select(['kind', 'key_check']))
      .executeTakeFirstOrThrow();
    // Anyone can sign in as anyone in a demo, so neither kind of campus may open the other's data.
    if (state.kind !== kind) {
      const setting = config.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
      throw new CommandError(
        `${setting} holds the data of a ${state.kind} campus. Choose another for a ${kind} one.`,
      );
    }
    if (state.key_check === key_check) return;
    const old = keysOf(config).find((keyed) => keyedHash(keyed, 'check') === state.key_check);
    if (!old) {
      throw new CommandError(
        "SECRET_KEY is not this campus's key. To change the key, give the present one as OLD_SECRET_KEY.",
      );
    }
    const reseal = (sealed: string): string => seal(config, unseal(old, sealed));
    await resealMail(tx, reseal);
    for (const feature of features) await feature.onKeyChanged?.(tx, reseal);
    await tx.updateTable('campus_state').set({ key_check }).execute();
  });
}
