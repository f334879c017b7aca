import nodemailer from 'nodemailer';
import pTimeout, { TimeoutError } from 'p-timeout';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`; rejects with a MailDeliveryError otherwise. */
  send(message: MailMessage): Promise<void>;
}

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

/** Leaves time to answer before the app's own 15 s timeout. */
const DEFAULT_TIMEOUT_MS = 10_000;

export class MailDeliveryError extends Error {}

/** SMTP replies often quote the recipient, so only the codes are kept for the log. */
function toDeliveryError(error: unknown): MailDeliveryError {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  return new MailDeliveryError(
    `SMTP delivery failed with code=${String(code)}, responseCode=${String(responseCode)}`,
  );
}

export function createSmtpMailer({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpOptions): Mailer {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send(message) {
      // The transport's timeouts apply to each step; this one bounds the whole exchange.
      await pTimeout(transport.sendMail({ from, ...message }), { milliseconds: timeoutMs }).catch(
        (error: unknown) => {
          throw error instanceof TimeoutError
            ? new MailDeliveryError(`SMTP delivery timed out after timeoutMs=${timeoutMs}`)
            : toDeliveryError(error);
        },
      );
    },
  };
}
