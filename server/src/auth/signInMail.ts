import { renderMailLayout } from '../mail/layout.js';
import type { MailMessage } from '../mail/mailer.js';
import { html } from '../pages/html.js';

interface SignInMail {
  email: string;
  link: string;
  code: string;
  lifetimeMinutes: number;
}

export function buildSignInMail({ email, link, code, lifetimeMinutes }: SignInMail): MailMessage {
  const subject = 'Sign in to Pitchwire';
  const codePrompt = 'Reading this on another device? Enter this code in the app:';
  const footnote = `The link and the code work once, for ${lifetimeMinutes} minutes. If you didn’t ask to sign in, ignore this e-mail.`;
  return {
    to: email,
    subject,
    text: `Open this link on your phone to sign in:\n\n${link}\n\n${codePrompt}\n\n${code}\n\n${footnote}\n`,
    html: renderMailLayout(
      subject,
      html`<a
          href="${link}"
          style="display: block; padding: 14px; border-radius: 14px; background: #047857; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none"
          >Open Pitchwire</a
        >
        <p>${codePrompt}</p>
        <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">${code}</p>
        <p style="margin: 0; font-size: 14px; color: #55647a">${footnote}</p>`,
    ),
  };
}
