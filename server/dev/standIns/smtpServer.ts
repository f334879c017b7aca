import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** `link` and `code` are set for a sign-in mail. */
  link?: string;
  code?: string;
}

async function parseMail(source: Buffer): Promise<ReceivedMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(source);
  return {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    link: /^http\S+$/m.exec(text)?.[0],
    code: /^\d{6}$/m.exec(text)?.[0],
  };
}

export function printMail({ to, subject, link, code }: ReceivedMail): void {
  console.log(
    code ? `Sign-in mail for ${to}: code ${code}, link ${String(link)}` : `Mail for ${to}: ${subject}`,
  );
}

/** Starts an SMTP server on a free loopback port. It delivers nothing: messages go to `onMail` and `mails`. */
export async function startSmtpServer(onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMail)
        .then(mail => {
          mails.push(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, mails, close: promisify(server.close.bind(server)) };
}
