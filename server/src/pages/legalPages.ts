import { html, type SafeHtml } from './html.js';
import type { Page } from './layout.js';

export interface Operator {
  operatorName: string;
  contactEmail: string;
}

function renderMailLink(contactEmail: string): SafeHtml {
  return html`<a href="mailto:${contactEmail}">${contactEmail}</a>`;
}

export function buildPrivacyPage({ operatorName, contactEmail }: Operator): Page {
  return {
    title: 'Privacy Policy',
    content: html`<p>
        Pitchwire keeps only what it needs to run your alerts. There are no adverts, no tracking and no
        promotional notifications, and your data is never sold.
      </p>
      <p>${operatorName} runs Pitchwire and is responsible for your data.</p>
      <h2>What we keep</h2>
      <ul>
        <li>Your e-mail address, and your Apple or Google account id if you sign in that way.</li>
        <li>Your alerts and, for 90 days, their triggers, your backtests and your questions to Guru.</li>
        <li>The leagues you follow, your time zone and your quiet hours.</li>
        <li>A notification id for each phone that you are signed in on.</li>
        <li>
          Your plan, its store reference and how much of it you have used. We never see your payment details.
        </li>
        <li>Your network address, for a short time, to limit abuse.</li>
      </ul>
      <h2>Who else handles it</h2>
      <ul>
        <li>Our e-mail provider delivers your sign-in links.</li>
        <li>Apple and Google deliver notifications and take payments.</li>
        <li>Bugsnag receives crash reports, without your address, alerts or questions.</li>
      </ul>
      <p>Guru runs on our own servers. Nothing you write goes to another company’s AI.</p>
      <h2>Your choices</h2>
      <p>
        You can <a href="/delete-account">delete your account</a> at any time. To get a copy of your data or
        correct it, write to ${renderMailLink(contactEmail)}.
      </p>`,
  };
}

export function buildTermsPage({ operatorName, contactEmail }: Operator): Page {
  return {
    title: 'Terms of Use',
    content: html`<p>These terms are between you and ${operatorName} (“we”).</p>
      <h2>The service</h2>
      <p>
        Pitchwire shows football scores, statistics, alerts and predictions for information and entertainment.
        It offers no betting and no betting advice. Predictions are estimates, and match data and
        notifications can be late or wrong.
      </p>
      <h2>Plans</h2>
      <p>
        Striker and Guru are monthly subscriptions, charged to your App Store or Google Play account at the
        price shown before you buy. They renew automatically unless you cancel in your store settings at least
        24 hours before the period ends. Refunds are handled by the store.
      </p>
      <p>
        When a plan ends, your alerts are kept, and the newest ones over your new limit are switched off.
        Discount codes are personal and expire.
      </p>
      <h2>Fair use</h2>
      <p>
        Your account is for you. Don’t resell the data, collect it automatically or disrupt the service. We
        may close accounts that do.
      </p>
      <h2>Contact</h2>
      <p>${renderMailLink(contactEmail)}</p>`,
  };
}

export function buildDeletionPage({ operatorName, contactEmail }: Operator): Page {
  return {
    title: 'Delete your account',
    content: html`<p>${operatorName} runs Pitchwire. There are two ways to delete your account.</p>
      <h2>In the app</h2>
      <p>
        Open <strong>Account</strong>, choose <strong>Delete account</strong> and confirm. It takes effect at
        once.
      </p>
      <h2>Without the app</h2>
      <p>
        Write to ${renderMailLink(contactEmail)} from the address that you sign in with, and ask us to delete
        your account. We will confirm with you and delete it within 30 days.
      </p>
      <h2>What is deleted</h2>
      <p>Your e-mail address, settings, alerts, triggers, backtests, questions and purchase records.</p>
      <h2>Cancel your subscription first</h2>
      <p>
        Deleting your account does not stop store payments. Cancel in the
        <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
        <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
      </p>`,
  };
}
