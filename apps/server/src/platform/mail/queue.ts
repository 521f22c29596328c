import { DAY, MINUTE, SECOND } from '@campus/domain/time';
import type { Transporter } from 'nodemailer';
import type { Context } from '../context.ts';
import type { Sql } from '../database/index.ts';
import { newId, seal, unseal } from '../secrets.ts';
import type { Mail, Mailer } from './index.ts';
import { openSmtp } from './smtp.ts';

const AT_ONCE = 20;
/** While one server is sending a mail, no other takes it. */
const LEASE = 2 * MINUTE;

type Parts = Omit<Context, 'mailer'>;

/** Mail waits in the database, sealed, until the SMTP server takes it or refuses it for good. */
export class MailQueue implements Mailer {
  private readonly parts: Parts;
  private transport: Transporter | undefined;
  private flushing: Promise<void> | undefined;
  private hasNews = false;
  private stopped = false;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  async send({ lifetime = 3 * DAY, ...mail }: Mail): Promise<void> {
    const { db, config, wallClock, log } = this.parts;
    const now = wallClock.now();
    const row = {
      id: newId(),
      sealed: seal(config, JSON.stringify(mail)),
      attempts: 0,
      next_at: now,
      expires_at: now + lifetime,
    };
    await db.write((tx) => tx.insertInto('mail_queue').values(row).execute());
    this.flush().catch((err: unknown) => log.error({ err }, 'the mail queue failed'));
  }

  flush(): Promise<void> {
    this.hasNews = true;
    return (this.flushing ??= this.drain().finally(() => (this.flushing = undefined)));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.flushing?.catch(() => undefined);
    this.transport?.close();
  }

  private async drain(): Promise<void> {
    const { db, wallClock } = this.parts;
    while (this.hasNews && !this.stopped) {
      this.hasNews = false;
      const now = wallClock.now();
      const due = await db.write(async (tx) => {
        await tx.deleteFrom('mail_queue').where('expires_at', '<', now).execute();
        return tx
          .updateTable('mail_queue')
          .set({ next_at: now + LEASE })
          .where('next_at', '<=', now)
          .where(
            'id',
            'in',
            tx
              .selectFrom('mail_queue')
              .select('id')
              .where('next_at', '<=', now)
              .orderBy('next_at')
              .limit(AT_ONCE),
          )
          .returningAll()
          .execute();
      });
      await Promise.all(due.map((row) => this.deliver(row)));
      this.hasNews ||= due.length === AT_ONCE;
    }
  }

  private async deliver({
    id,
    sealed,
    attempts,
  }: {
    id: string;
    sealed: string;
    attempts: number;
  }): Promise<void> {
    const { db, config, wallClock, log } = this.parts;
    this.transport ??= openSmtp(config);
    const isSettled = await this.transport.sendMail(JSON.parse(unseal(config, sealed)) as Mail).then(
      () => true,
      (err: { responseCode?: number; command?: string }) => {
        log.warn({ err, attempts }, 'a mail was not accepted');
        // Only a refused recipient is final: a wrong password of ours can be mended while the mail waits.
        return err.command === 'RCPT TO' && (err.responseCode ?? 0) >= 500;
      },
    );
    const next_at = wallClock.now() + Math.min(15 * MINUTE, 5 * SECOND * 2 ** attempts);
    await db.write(async (tx) => {
      if (isSettled) await tx.deleteFrom('mail_queue').where('id', '=', id).execute();
      else
        await tx
          .updateTable('mail_queue')
          .set({ attempts: attempts + 1, next_at })
          .where('id', '=', id)
          .execute();
    });
  }
}

export async function resealMail(tx: Sql, reseal: (sealed: string) => string): Promise<void> {
  for (const { id, sealed } of await tx.selectFrom('mail_queue').select(['id', 'sealed']).execute())
    await tx
      .updateTable('mail_queue')
      .set({ sealed: reseal(sealed) })
      .where('id', '=', id)
      .execute();
}
