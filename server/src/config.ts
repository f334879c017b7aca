import { z } from 'zod';
import { accountConfigSchema } from './account/config.js';
import { pushConfigSchema } from './push/createPushSender.js';

const MIN_SECRET_LENGTH = 32;

export const secretSchema = z
  .string({ error: 'is required' })
  .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string({ error: 'is required' }).regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...pushConfigSchema.shape,
  ...accountConfigSchema.shape,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  INGEST_TOKEN: secretSchema,
  AUTH_SECRET: secretSchema,
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Validates `environment` and throws an error that names each invalid setting. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
}
