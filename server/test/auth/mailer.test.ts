import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/mailer.js';

const message = { to: 'fan@example.com', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };

async function createMailerForServer(serverOptions: SMTPServerOptions, timeoutMs?: number) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...serverOptions,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => server.close());
  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return createSmtpMailer({ url, from: 'hello@example.com', timeoutMs });
}

test('times out when the SMTP server never greets', async () => {
  const mailer = await createMailerForServer({ onConnect: () => {} }, 50);

  await expect(mailer.send(message)).rejects.toThrow(/timed out|ETIMEDOUT/);
});

test('reports a refusal by its code, without the recipient', async () => {
  const mailer = await createMailerForServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });

  await expect(mailer.send(message)).rejects.toThrow(
    /^SMTP delivery failed with code=EENVELOPE, responseCode=550$/,
  );
});
