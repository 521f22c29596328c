import type { Context } from '../../platform/context.ts';
import { keyedHash, keysOf, newId } from '../../platform/secrets.ts';
import { provenMember, type Member } from './members.ts';

/** Purged, or retired: no address may be given this id again. */
async function hasEnded({ db: { register } }: Context, memberId: string): Promise<boolean> {
  const ending = register
    .selectFrom('deletions')
    .select('member_id')
    .where('member_id', '=', memberId)
    .where('purged_at', 'is not', null)
    .union(register.selectFrom('retirements').select('member_id').where('member_id', '=', memberId));
  return (await ending.execute()).length > 0;
}

/** `provenMember` under the id that the register holds for the address, which a restore does not take away. */
export async function registeredMember(context: Context, email: string): Promise<Member> {
  const { db, config } = context;
  const hashes = keysOf(config).map((keyed) => keyedHash(keyed, `address:${email}`));
  const [address_hash = ''] = hashes;
  const [known, listed] = await Promise.all([
    db.read.selectFrom('members').select('id').where('email', '=', email).executeTakeFirst(),
    db.register.selectFrom('account_ids').selectAll().where('address_hash', 'in', hashes).executeTakeFirst(),
  ]);
  const listedId = listed && !(await hasEnded(context, listed.member_id)) ? listed.member_id : undefined;
  let id = known?.id ?? listedId ?? newId();
  if (listed?.address_hash !== address_hash || listed.member_id !== id) {
    // What the register holds is under an earlier key, or is left from an account that has ended.
    const stale = [known, listed && { id: listed.member_id }].flatMap((entry) => entry?.id ?? []);
    if (stale.length > 0)
      await db.register.deleteFrom('account_ids').where('member_id', 'in', stale).execute();
    // Of two first sign-ins at once, both get the id of the one that came first.
    ({ member_id: id } = await db.register
      .insertInto('account_ids')
      .values({ address_hash, member_id: id })
      .onConflict((conflict) => conflict.column('address_hash').doUpdateSet({ address_hash }))
      .returning('member_id')
      .executeTakeFirstOrThrow());
  }
  return db.write((tx) => provenMember(context, tx, email, id));
}
