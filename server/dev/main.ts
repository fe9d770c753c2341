import { fileURLToPath } from 'node:url';
import { runCommand } from '../src/cli/command.js';
import { environmentSchema, getModelConfig, readEnvironment } from '../src/config.js';
import { createDatabaseIfAbsent } from '../src/database/administration.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/logger.js';
import { createTranslator } from '../src/modules/translation/index.js';
import { seedDatabase } from '../src/seed.js';
import { waitForShutdownSignal } from '../src/server.js';
import { seedDemoContent } from './demo/index.js';
import { FakeMailer } from './mailer.js';
import { startDevServer } from './server.js';

const { shape } = environmentSchema;
const devEnvironmentSchema = environmentSchema.omit({ SMTP_URL: true, MAIL_FROM: true }).extend({
  PORT: shape.PORT.default(4000),
  PUBLIC_URL: shape.PUBLIC_URL.optional(),
  SIGNING_SECRET: shape.SIGNING_SECRET.default('development-only-signing-secret'),
  SUPPORT_EMAIL: shape.SUPPORT_EMAIL.default('support@example.com'),
  MEDIA_DIRECTORY: shape.MEDIA_DIRECTORY.default(fileURLToPath(new URL('../.media', import.meta.url))),
});

await runCommand(async () => {
  const environment = readEnvironment(devEnvironmentSchema);
  const { DATABASE_URL, PORT, PUBLIC_URL = `http://localhost:${PORT}` } = environment;
  await createDatabaseIfAbsent(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);

  const logger = createLogger('warn');
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    port: PORT,
    config: { ...environment, PUBLIC_URL },
    logger,
    translator: createTranslator(getModelConfig(environment), logger),
    mailer: new FakeMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    async seed(dependencies) {
      await seedDatabase(dependencies.database, dependencies.clock.now());
      await seedDemoContent(dependencies);
    },
  });
  const shutdownSignal = waitForShutdownSignal();
  console.log(`API listening on http://localhost:${server.port}`);

  await shutdownSignal;
  await server.stop();
});
