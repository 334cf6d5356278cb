import { z } from 'zod';

import { ConfigError } from './errors';
import { integerStringSchema } from './http/schemas';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: integerStringSchema.pipe(z.number().min(1)).default(10),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  // The server speaks plain HTTP, so by default only a TLS proxy on the same host can reach it.
  HOST: z.string().default('127.0.0.1'),
  PORT: integerStringSchema.pipe(z.number().max(65_535)).default(3000),
  TRUSTED_PROXY_COUNT: integerStringSchema.default(0),
  LOG_LEVEL: z.enum(['info', 'warn']).default('info'),
  EMAIL_HASH_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  REMOTE_CONFIG_PATH: z.string().optional(),
});

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (!result.success) {
    throw new ConfigError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
