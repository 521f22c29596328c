import { parseArgs } from 'node:util';
import { canonicalAddress } from '@campus/domain/accounts';
import { withCampus } from '../campus.ts';
import { storeStaff } from '../features/staff/index.ts';
import { CommandError } from '../platform/command.ts';
import { readConfig } from '../platform/config.ts';
import { smtpProblem } from '../platform/mail/smtp.ts';
import { findData, placeOfData, requireFolders } from '../platform/preflight.ts';

export async function run(args: string[]): Promise<void> {
  const email = canonicalAddress(parseArgs({ args, allowPositionals: true }).positionals[0] ?? '');
  if (!email) throw new CommandError('Name an e-mail address: campus-health add-admin ADDRESS');
  const config = readConfig(process.env, { demo: false });
  await requireFolders(config);
  if (!(await findData(config)).hasCampus) console.log(`Making a new campus in ${placeOfData(config)}.`);
  await withCampus(config, (context) =>
    storeStaff(context, null, { email, role: 'admin', disabled: false, resetSecondFactor: true }),
  );
  console.log(`${email} is an admin. Sign in at ${config.PUBLIC_URL}/console and enrol an authenticator.`);
  const problem = await smtpProblem(config);
  if (problem) console.error(`No sign-in code can be mailed until SMTP_URL works (${problem}).`);
}
