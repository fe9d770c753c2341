import { createApp } from './app.js';
import { runCommand } from './cli/command.js';
import { systemClock } from './clock.js';
import { environmentSchema, getModelConfig, readEnvironment } from './config.js';
import { createDatabase, createPool } from './database/connection.js';
import { assertDatabaseMigrated } from './database/migrate.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { prepareMediaDirectory } from './modules/media/storage.js';
import { createSocketPushGateway } from './modules/notifications/push-gateway.js';
import { createTranslator } from './modules/translation/index.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runCommand(async () => {
  const config = readEnvironment(environmentSchema);
  await assertDatabaseMigrated(config.DATABASE_URL);
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);

  const logger = createLogger('info');
  const pool = createPool(config.DATABASE_URL, logger);
  const database = createDatabase(pool);
  const dependencies = {
    config,
    logger,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: createSocketPushGateway(database, systemClock),
    translator: createTranslator(getModelConfig(config), logger),
  };
  const server = await startServer({ app: createApp(dependencies), port: config.PORT, pool, dependencies });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server started');

  await shutdownSignal;
  await server.stop();
  logger.info('Server stopped');
});
