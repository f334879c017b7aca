import { z } from 'zod';
import { serviceAccountSettingSchema } from '../google/accessToken.js';
import { listSchema, privateKeySchema } from '../settingSchemas.js';

const MAX_OPERATOR_NAME_LENGTH = 200;

export const accountConfigSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be the public http(s) address of this server' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  OPERATOR_NAME: z
    .string({ error: 'is required' })
    .trim()
    .min(1, 'must name the company or person that runs the service')
    .max(MAX_OPERATOR_NAME_LENGTH),
  APPLICATION_ID: z.string().default('com.pitchwire.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),

  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_CLIENT_IDS: listSchema.optional(),

  APP_STORE_APP_ID: z.coerce.number().int().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema.optional(),

  PLAY_SERVICE_ACCOUNT: serviceAccountSettingSchema.optional(),
  PLAY_NOTIFICATION_SENDER: z.email().toLowerCase().optional(),
});

export type AccountConfig = z.output<typeof accountConfigSchema>;

/** Returns undefined when none of `names` is set, and throws when only some are. */
export function readSettingGroup<Name extends keyof AccountConfig>(config: AccountConfig, names: Name[]) {
  const missingNames = names.filter(name => config[name] === undefined);
  if (missingNames.length === names.length) return undefined;
  if (missingNames.length > 0) {
    throw new Error(
      `Invalid configuration: set ${names.join(', ')} together; missing ${missingNames.join(', ')}`,
    );
  }
  return config as AccountConfig & Required<Pick<AccountConfig, Name>>;
}
