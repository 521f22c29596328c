import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import type { Mailer } from './index.ts';

export function smtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const transport = createTransport(SMTP_URL, {
    from: MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`,
  });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
