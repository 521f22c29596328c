import { createSession } from '../../features/accounts/index.ts';
import { finishRestore } from '../../features/operations/index.ts';
import type { TestCampus } from '../../testing/campus.ts';
import { addCrowd } from '../../testing/crowd.ts';
import { commitThroughWrite } from './commit-through-write.ts';

const TABLES = ['member_rows', 'sync_receipts', 'ledger'] as const;

/** Two new accounts on the real server, which can crash before a commit and go back to a backup. */
export async function simulatedServer(campus: TestCampus, { faulty, without }) {
  const { context } = campus;
  const { db } = context;
  const tokens = new Map((await addCrowd(context, 2)).map(({ id, token }) => [id, token]));
  const accounts = [...tokens.keys()];

  async function snapshot() {
    const tables = {
      members: await db.read.selectFrom('members').selectAll().where('id', 'in', accounts).execute(),
    };
    for (const table of TABLES)
      tables[table] = await db.read
        .selectFrom(table)
        .selectAll()
        .where('member_id', 'in', accounts)
        .execute();
    return tables;
  }

  /** Puts the two accounts' rows back as a backup would, and then runs the real end of a restore. */
  async function restore(backup): Promise<void> {
    const before = await db.read.selectFrom('campus_state').select('epoch').executeTakeFirstOrThrow();
    await db.write(async (tx) => {
      for (const table of TABLES) {
        await tx.deleteFrom(table).where('member_id', 'in', accounts).execute();
        if (backup[table].length > 0) await tx.insertInto(table).values(backup[table]).execute();
      }
      for (const { id, ...state } of backup.members)
        await tx.updateTable('members').set(state).where('id', '=', id).execute();
    });
    await finishRestore(context);
    await db.write(async (tx) => {
      if (without === 'a new epoch') await tx.updateTable('campus_state').set(before).execute();
      const device = { kind: 'phone', name: '' } as const;
      for (const member of backup.members)
        tokens.set(member.id, await createSession(context, tx, { member, device, method: 'mail' }));
    });
  }

  async function handle(request, token: string) {
    if (without === 'receipts') await db.write((tx) => tx.deleteFrom('sync_receipts').execute());
    const { write, commit } = db;
    const crashes = faulty(0.08);
    if (crashes) {
      db.write = (work) => write((tx) => work(tx).then(() => Promise.reject(new Error('Crash.'))));
      commitThroughWrite(db);
    }
    const response = await campus.transport({ authorization: `Bearer ${token}` })(request);
    Object.assign(db, { write, commit });
    if (response.status === 500 && !crashes) throw new Error(campus.logs.at(-1));
    return { status: response.status, body: await response.text() };
  }

  return { accounts, tokens, snapshot, restore, handle };
}
