import { z } from 'zod';
import { LINK_PATH } from '../auth/magicLinks.js';
import type { RegisterRoutes } from '../http/api.js';
import { NotFoundError } from '../http/errors.js';
import { html } from './html.js';
import { sendPage, type Page } from './layout.js';
import { buildDeletionPage, buildPrivacyPage, buildTermsPage, type Operator } from './legalPages.js';

export interface Site extends Operator {
  publicUrl: string;
  /** The bundle id on iOS and the package name on Android. */
  applicationId: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
}

const schema = { hide: true };

const linkQuerySchema = z.object({ token: z.base64url().min(1) });

const INCOMPLETE_LINK_PAGE: Page = {
  title: 'This link is incomplete',
  content: html`<p>Enter the code from the e-mail in the app, or ask for a new link.</p>`,
};

function buildLinkPage(token: string): Page {
  return {
    title: 'Finish signing in',
    content: html`<p>On the phone that has Pitchwire:</p>
      <a class="button" href="pitchwire:/${LINK_PATH}?token=${token}">Open Pitchwire</a>
      <p>On another device? Enter the code from the e-mail in the app instead.</p>`,
  };
}

export const registerPageRoutes: RegisterRoutes = (api, { site }) => {
  // Mail scanners fetch this page, so it never consumes the token.
  api.get(LINK_PATH, { schema }, (request, reply) => {
    const query = linkQuerySchema.safeParse(request.query);
    reply.header('cache-control', 'no-store');
    return query.success
      ? sendPage(reply, buildLinkPage(query.data.token))
      : sendPage(reply.status(400), INCOMPLETE_LINK_PAGE);
  });

  api.get('/privacy', { schema }, (_request, reply) => sendPage(reply, buildPrivacyPage(site)));
  api.get('/terms', { schema }, (_request, reply) => sendPage(reply, buildTermsPage(site)));
  api.get('/delete-account', { schema }, (_request, reply) => sendPage(reply, buildDeletionPage(site)));

  api.get('/.well-known/apple-app-site-association', { schema }, () => {
    if (!site.appleTeamId) throw new NotFoundError('APPLE_TEAM_ID is not configured');
    const appIDs = [`${site.appleTeamId}.${site.applicationId}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': '/auth/*' }] }] } };
  });

  api.get('/.well-known/assetlinks.json', { schema }, () => {
    if (!site.androidCertificateFingerprints) {
      throw new NotFoundError('ANDROID_CERTIFICATE_FINGERPRINTS is not configured');
    }
    const target = {
      namespace: 'android_app',
      package_name: site.applicationId,
      sha256_cert_fingerprints: site.androidCertificateFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
};
