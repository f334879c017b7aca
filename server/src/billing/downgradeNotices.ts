import type { Queryable } from '../database/database.js';
import { renderMailLayout } from '../mail/layout.js';
import type { MailMessage } from '../mail/mailer.js';
import { html } from '../pages/html.js';
import type { Services } from '../services.js';

const MAIL_RETRY_HOURS = 24;
const MAIL_BATCH_SIZE = 20;

/** A second downgrade adds to a notice that the user has not dismissed yet. */
export async function saveDowngradeNotice(
  database: Queryable,
  userId: string,
  alertNames: string[],
  now: Date,
) {
  await database.query(
    `insert into downgrade_notices as notice (user_id, alert_names, created_at) values ($1, $2, $3)
     on conflict (user_id) do update
       set alert_names = case when notice.is_dismissed then $2 else notice.alert_names || $2 end,
           is_dismissed = false, is_mail_pending = true, created_at = $3`,
    [userId, alertNames, now],
  );
}

export async function dismissDowngradeNotice(database: Queryable, userId: string): Promise<void> {
  await database.query('update downgrade_notices set is_dismissed = true where user_id = $1', [userId]);
}

function buildDowngradeMail(email: string, alertNames: string[]): MailMessage {
  const subject = 'Some of your alerts were switched off';
  const introduction =
    'Your Pitchwire plan has changed and allows fewer active alerts, so we switched off the newest:';
  const conclusion = 'Nothing was deleted. Open Alerts in the app to choose which ones stay on.';
  const items = alertNames.map(name => html`<li>${name}</li>`);
  return {
    to: email,
    subject,
    text: `${introduction}\n\n${alertNames.map(name => `- ${name}`).join('\n')}\n\n${conclusion}\n`,
    html: renderMailLayout(
      subject,
      html`<p>${introduction}</p>
        <ul>
          ${items}
        </ul>
        <p>${conclusion}</p>`,
    ),
  };
}

/** Someone who relies on pushes may not open the app, where the notice is shown. */
export async function sendDowngradeMails({ database, clock, mailer, logger }: Services): Promise<void> {
  // Random order keeps addresses that always fail from filling every batch.
  const { rows } = await database.query<{ userId: string; email: string; alertNames: string[] }>(
    `select user_id as "userId", email, alert_names as "alertNames"
       from downgrade_notices notice join users on users.id = user_id
      where is_mail_pending and not is_dismissed and email is not null
        and notice.created_at > $1::timestamptz - make_interval(hours => $2)
      order by random()
      limit $3`,
    [clock.now(), MAIL_RETRY_HOURS, MAIL_BATCH_SIZE],
  );
  await Promise.all(
    rows.map(async ({ userId, email, alertNames }) => {
      try {
        await mailer.send(buildDowngradeMail(email, alertNames));
        await database.query('update downgrade_notices set is_mail_pending = false where user_id = $1', [
          userId,
        ]);
      } catch (error) {
        logger.warn({ err: error }, 'Sending a downgrade mail failed; it will be retried');
      }
    }),
  );
}
