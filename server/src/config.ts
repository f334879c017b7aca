import { z } from 'zod';
import { accountConfigSchema } from './account/config.js';
import { httpConfigSchema } from './http/config.js';
import { pushConfigSchema } from './push/createPushSender.js';
import { secretSchema } from './settingSchemas.js';

const SECRET_NAMES = ['INGEST_TOKEN', 'AUTH_SECRET', 'METRICS_TOKEN'] as const;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string({ error: 'is required' }).regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const serverConfigSchema = z
  .object({
    ...databaseConfigSchema.shape,
    ...httpConfigSchema.shape,
    ...pushConfigSchema.shape,
    ...accountConfigSchema.shape,
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    INGEST_TOKEN: secretSchema,
    AUTH_SECRET: secretSchema,
    METRICS_TOKEN: secretSchema.optional(),
  })
  // The two tokens are given to other systems, so neither may reveal another secret.
  .superRefine((config, context) => {
    for (const name of SECRET_NAMES) {
      const firstName = SECRET_NAMES.find(otherName => config[otherName] === config[name]);
      if (firstName !== name)
        context.addIssue({ code: 'custom', path: [name], message: `must differ from ${firstName}` });
    }
  });

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Validates `environment` and throws an error that names each invalid setting. An empty value counts as unset. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const settings = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
}
