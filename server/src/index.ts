import { loadLanguageModel } from './ai/config';
import { createApp, type AppDependencies } from './app';
import { createSmtpMailer } from './auth/mailer';
import { parseConfig, serverConfigSchema } from './config';
import { createDatabase } from './db/database';
import { assertDatabaseMigrated } from './db/migrate';
import { createLogger } from './logger';
import { loadPurchaseVerifier } from './purchases/config';
import { DEFAULT_RATE_LIMITS } from './rateLimits/limits';
import { createRateLimiter } from './rateLimits/rateLimiter';
import { loadRemoteConfig } from './remoteConfig/loadRemoteConfig';
import { runMain } from './runMain';
import { runServer } from './runServer';

runMain(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const dependencies: AppDependencies = {
    database,
    logger,
    rateLimiter: createRateLimiter(database, DEFAULT_RATE_LIMITS),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    languageModel: loadLanguageModel(process.env),
    purchaseVerifier: loadPurchaseVerifier(process.env),
    emailHashKey: config.EMAIL_HASH_KEY,
    remoteConfig: await loadRemoteConfig(config.REMOTE_CONFIG_PATH),
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };

  await assertDatabaseMigrated(config.DATABASE_URL);
  await runServer(createApp(dependencies), dependencies, { port: config.PORT, host: config.HOST });
});
