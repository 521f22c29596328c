import { parseArgs } from 'node:util';
import { openCampus, runCampus } from '../campus.ts';
import { readConfig } from '../platform/config.ts';
import { smtpMailer } from '../platform/mail/smtp.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const config = readConfig(process.env, { demo: false });
  await runCampus(await openCampus({ config, mailer: smtpMailer(config) }));
  console.log(`Ready: ${config.PUBLIC_URL}`);
}
