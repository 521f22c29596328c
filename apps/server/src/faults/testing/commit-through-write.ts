import { send, type Database } from '../../platform/database/index.ts';

/** So that a fault which is put into `write` reaches every transaction. */
export function commitThroughWrite(db: Database): void {
  db.commit = (...statements) => db.write((tx) => Promise.all(statements.map((one) => send(tx, one))));
}
