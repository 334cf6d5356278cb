import { loadLanguageModel } from '../src/ai/config';
import type { AppDependencies } from '../src/app';
import { parseConfig, serverConfigSchema } from '../src/config';
import { createDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { createLogger } from '../src/logger';
import { createRateLimiter } from '../src/rateLimits/rateLimiter';
import { loadRemoteConfig } from '../src/remoteConfig/loadRemoteConfig';
import { runMain } from '../src/runMain';
import { runServer } from '../src/runServer';
import { createDevApp } from './createDevApp';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { createFakeLanguageModel } from './fakeLanguageModel';
import { createFakeMailer } from './fakeMailer';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { RELAXED_RATE_LIMITS } from './rateLimits';

// The dev routes reveal sign-in codes, so a HOST that was set for production does not apply here.
const HOST = process.env.DEV_HOST || '127.0.0.1';

runMain(async () => {
  const config = parseConfig(serverConfigSchema.omit({ HOST: true, SMTP_URL: true, MAIL_FROM: true }), {
    EMAIL_HASH_KEY: 'development-key-for-local-databases-only',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const fakeMailer = createFakeMailer((email, code) => console.log(`Sign-in code for ${email}: ${code}`));
  const fakeLanguageModel = createFakeLanguageModel();
  const dependencies: AppDependencies = {
    database,
    logger,
    rateLimiter: createRateLimiter(database, RELAXED_RATE_LIMITS),
    mailer: fakeMailer,
    languageModel: loadLanguageModel(process.env) ?? fakeLanguageModel,
    purchaseVerifier: fakePurchaseVerifier,
    emailHashKey: config.EMAIL_HASH_KEY,
    remoteConfig: await loadRemoteConfig(config.REMOTE_CONFIG_PATH),
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };

  await runServer(createDevApp(dependencies, { fakeMailer, fakeLanguageModel }), dependencies, {
    port: config.PORT,
    host: HOST,
  });
});
