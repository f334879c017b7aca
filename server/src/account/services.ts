import { readFileSync } from 'node:fs';
import { createRemoteJWKSet } from 'jose';
import { createAppleTokenClient } from '../auth/appleTokenClient.js';
import { APPLE_ISSUER, type IdentityProviders } from '../auth/identityProviders.js';
import { createAppStoreClient } from '../billing/appStoreClient.js';
import { createPlayStoreClient } from '../billing/playStoreClient.js';
import type { StoreClient, StoreClients } from '../billing/storeClient.js';
import type { Clock } from '../clock.js';
import { createAccessTokenProvider } from '../google/accessToken.js';
import { createSmtpMailer, type Mailer } from '../mail/mailer.js';
import type { Site } from '../pages/routes.js';
import { readSettingGroup, type AccountConfig } from './config.js';

const APPLE_KEYS_URL = new URL('/auth/keys', APPLE_ISSUER);
const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

export interface AccountServices {
  authSecret: string;
  site: Site;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  storeClients: StoreClients;
}

function configureAppleSignIn(config: AccountConfig): IdentityProviders['apple'] {
  const settings = readSettingGroup(config, ['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_PRIVATE_KEY']);
  if (!settings) return undefined;
  if (!config.APPLE_TEAM_ID)
    throw new Error('Invalid configuration: APPLE_SIGN_IN_KEY_ID needs APPLE_TEAM_ID');
  return {
    keySet: createRemoteJWKSet(APPLE_KEYS_URL),
    audiences: [config.APPLICATION_ID],
    tokenClient: createAppleTokenClient({
      teamId: config.APPLE_TEAM_ID,
      clientId: config.APPLICATION_ID,
      keyId: settings.APPLE_SIGN_IN_KEY_ID,
      privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
    }),
  };
}

function configureGoogleSignIn({ GOOGLE_CLIENT_IDS: audiences }: AccountConfig): IdentityProviders['google'] {
  return audiences && { keySet: createRemoteJWKSet(GOOGLE_KEYS_URL), audiences };
}

function configureAppStore(config: AccountConfig): StoreClient | undefined {
  const settings = readSettingGroup(config, [
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_ROOT_CERTIFICATE_FILES',
  ]);
  if (!settings) return undefined;
  return createAppStoreClient({
    bundleId: config.APPLICATION_ID,
    appId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificates: settings.APP_STORE_ROOT_CERTIFICATE_FILES.map(path => readFileSync(path)),
  });
}

function configurePlayStore(config: AccountConfig, clock: Clock): StoreClient | undefined {
  const settings = readSettingGroup(config, ['PLAY_SERVICE_ACCOUNT', 'PLAY_NOTIFICATION_SENDER']);
  if (!settings) return undefined;
  const serviceAccount = settings.PLAY_SERVICE_ACCOUNT;
  return createPlayStoreClient({
    packageName: config.APPLICATION_ID,
    getAccessToken: createAccessTokenProvider({ serviceAccount, scope: PLAY_SCOPE, clock }),
    notifications: {
      keySet: createRemoteJWKSet(GOOGLE_KEYS_URL),
      // Pub/Sub's default audience is the push endpoint.
      audience: new URL('/store-notifications/google', config.PUBLIC_URL).href,
      serviceAccountEmail: settings.PLAY_NOTIFICATION_SENDER,
    },
  });
}

/** Each identity provider and store is off until its settings are present. */
export function createAccountServices(
  config: AccountConfig & { AUTH_SECRET: string },
  clock: Clock,
): AccountServices {
  return {
    authSecret: config.AUTH_SECRET,
    site: {
      publicUrl: config.PUBLIC_URL,
      operatorName: config.OPERATOR_NAME,
      contactEmail: config.MAIL_FROM,
      applicationId: config.APPLICATION_ID,
      appleTeamId: config.APPLE_TEAM_ID,
      androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: `Pitchwire <${config.MAIL_FROM}>` }),
    identityProviders: { apple: configureAppleSignIn(config), google: configureGoogleSignIn(config) },
    storeClients: { apple: configureAppStore(config), google: configurePlayStore(config, clock) },
  };
}
