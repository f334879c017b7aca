import { z } from 'zod';
import { listSchema } from '../settingSchemas.js';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  { error: 'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal' },
);

export const httpConfigSchema = z.object({
  // Any client can send X-Forwarded-For, so by default no peer is trusted with it.
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default([]),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(12_000),
});

export interface HttpSettings {
  trustedProxies: string[];
  requestsPerMinute: number;
}

export function getHttpSettings(config: z.output<typeof httpConfigSchema>): HttpSettings {
  return { trustedProxies: config.TRUSTED_PROXIES, requestsPerMinute: config.REQUESTS_PER_MINUTE };
}
