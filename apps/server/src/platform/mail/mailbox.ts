import type { Mail, Mailer } from './index.ts';

const KEPT = 500;

/** Holds mail in place of sending it, newest first. For the demo and tests. */
export class Mailbox implements Mailer {
  readonly mails: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
    this.mails.splice(KEPT);
    return Promise.resolve();
  }
}
