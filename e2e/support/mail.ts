import { callApi } from './api';

/** The newest sign-in mail that the dev server's SMTP stand-in received for `email`. */
export async function readSignInMail(email: string): Promise<{ link: string; code: string }> {
  const { mails } = await callApi('GET', '/dev/mails');
  return mails.findLast(mail => mail.to === email);
}
