import { requestSignInMail, signInWithCode } from '@campus/contract/accounts';
import { MINUTE } from '@campus/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';
import { startSmtp } from '../../testing/smtp.ts';
import { MailQueue } from './queue.ts';

test('mail waits sealed, is retried after a passing refusal, and is dropped after a final one or when stale', async () => {
  const smtp = await startSmtp();
  const { context, clock, logs } = await campusForTest({ env: { SMTP_URL: smtp.url } });
  const [queue, otherServer] = [new MailQueue(context), new MailQueue(context)];
  onTestFinished(() => Promise.all([queue.stop(), otherServer.stop(), smtp.stop()]));
  const waiting = () => context.db.read.selectFrom('mail_queue').selectAll().execute();
  for (const [to, refusal, lifetime] of [
    ['later@example.edu', 451],
    ['gone@example.edu', 550],
    ['stale@example.edu', 451, 1000],
  ]) {
    smtp.refusals.push(refusal);
    await queue.send({ to, subject: '로그인', text: '코드 12345678', lifetime });
    await queue.flush();
  }
  expect([smtp.received, (await waiting()).length]).toEqual([[], 2]);
  expect(JSON.stringify([await waiting(), logs])).not.toMatch(/12345678|example\.edu/);
  clock.advance(MINUTE);
  await Promise.all([queue.flush(), otherServer.flush()]);
  expect([smtp.received, await waiting()]).toEqual([
    [{ to: 'later@example.edu', text: expect.stringContaining('코드 12345678') }],
    [],
  ]);
});

test(
  'a launch day of 5,000 sign-ins from one IP address locks nobody out',
  { timeout: 300_000 },
  async () => {
    const campus = await campusForTest();
    const results = new Set();
    let next = 0;
    async function student() {
      while (next < 5000) {
        const email = `s${next++}@example.edu`;
        await campus.api(requestSignInMail, { body: { email, language: 'en' } });
        const [code] = /\d{8}/.exec(campus.mailbox.mails.find(({ to }) => to === email).text);
        results.add(
          await outcome(
            campus.api(signInWithCode, { body: { email, code, device: { kind: 'phone', name: '' } } }),
          ),
        );
      }
    }
    await Promise.all(Array.from({ length: 8 }, student));
    expect([...results]).toEqual(['ok']);
  },
);
