import { consentVersions, defaultPreferences } from '@campus/domain/accounts';
import { consents, OWN_ROW_ID, preferences, profile } from '@campus/contract/accounts';
import { openCampus } from '../campus.ts';
import { createSession, provenMember } from '../features/accounts/index.ts';
import { withMembers } from '../features/sync/index.ts';
import { readConfig, type Environment } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { Mailbox } from '../platform/mail/mailbox.ts';
import { newId } from '../platform/secrets.ts';
import { testProfile } from './campus.ts';

export interface CrowdMember {
  id: string;
  email: string;
  token: string;
}

/** Opens the data that `serve` would with these settings, to prepare or inspect it. */
export const openData = (env: Environment): Promise<Context> =>
  openCampus({ config: readConfig(env, { demo: false }), mailer: new Mailbox() });

/** Many signed-in, onboarded members in one commit. */
export function addCrowd(context: Context, count: number): Promise<CrowdMember[]> {
  return context.db.write(async (tx) => {
    const crowd: CrowdMember[] = [];
    while (crowd.length < count) {
      const member = await provenMember(context, tx, `m${newId().toLowerCase()}@example.edu`);
      const token = await createSession(context, tx, {
        member,
        device: { kind: 'phone', name: 'Phone' },
        method: 'mail',
      });
      crowd.push({ id: member.id, email: member.email, token });
    }
    await withMembers(
      context,
      tx,
      crowd.map(({ id }) => id),
      (changes) => {
        for (const { id } of crowd) {
          changes.put(id, consents, 'processing', {
            version: consentVersions.processing,
            givenAt: changes.now,
          });
          changes.put(id, profile, OWN_ROW_ID, testProfile);
          changes.put(id, preferences, OWN_ROW_ID, defaultPreferences);
        }
      },
    );
    await tx
      .updateTable('members')
      .set({ onboarded_at: context.clock.now() })
      .where('onboarded_at', 'is', null)
      .execute();
    return crowd;
  });
}
