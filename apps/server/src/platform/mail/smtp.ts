import { SECOND } from '@campus/domain/time';
import { createTransport, type Transporter } from 'nodemailer';
import { isLoopback, type Config } from '../config.ts';

/** Mail carries sign-in codes, so it leaves this machine only over TLS. */
export function openSmtp(
  { SMTP_URL = '', MAIL_FROM, PUBLIC_URL }: Config,
  patience = 20 * SECOND,
): Transporter {
  const url = new URL(SMTP_URL);
  const options = {
    pool: true,
    requireTLS: !isLoopback(url),
    dnsTimeout: patience,
    connectionTimeout: patience,
    socketTimeout: 30 * SECOND,
  };
  for (const [name, value] of Object.entries(options))
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  return createTransport(url.href, { from: MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}` });
}

/** Connects and signs in, and sends nothing. */
export async function smtpProblem(config: Config): Promise<string | undefined> {
  const transport = openSmtp(config, 5 * SECOND);
  try {
    await transport.verify();
    return undefined;
  } catch (error) {
    return (error as Error).message.trim();
  } finally {
    transport.close();
  }
}
