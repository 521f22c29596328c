import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './server-process.ts';

/** A real SMTP server on loopback. Each code in `refusals` turns one recipient away. */
export async function startSmtp() {
  const received: { to: string; text: string }[] = [];
  const refusals: number[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      void simpleParser(stream).then(({ text = '' }) => {
        received.push({ to: envelope.rcptTo[0].address, text });
        done();
      });
    },
  });
  const port = await freePort();
  await once(server.on('error', () => undefined).listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    refusals,
    async codeFor(to: string): Promise<string> {
      for (let waited = 0; waited < 200; waited++, await setTimeout(100)) {
        const index = received.findIndex((mail) => mail.to === to);
        if (index >= 0) return /\d{8}/.exec(received.splice(index, 1)[0].text)[0];
      }
      throw new Error(`No mail reached ${to}.`);
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
