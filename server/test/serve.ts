/**
 * Serves the app's screen tests: the real server and the dev routes, on a temporary database with the seed
 * places and, only with `--demo`, the demo content. Prints one line, {url, databaseUrl}.
 * Post text is translated to "[ko] text". Cleans up on SIGTERM or when stdin closes.
 */
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { seedDemoContent } from '../dev/demo/index.js';
import { FakeMailer } from '../dev/mailer.js';
import { startDevServer } from '../dev/server.js';
import { runCommand } from '../src/cli/command.js';
import { dropDatabase } from '../src/database/administration.js';
import { createLogger } from '../src/logger.js';
import { builtInTranslator } from '../src/modules/translation/index.js';
import { seedDatabase } from '../src/seed.js';
import { waitForShutdownSignal } from '../src/server.js';
import { createTestConfig } from './support/config.js';
import { createTestDatabase } from './support/database.js';

await runCommand(async () => {
  const shutdownRequest = Promise.race([waitForShutdownSignal(), once(process.stdin.resume(), 'end')]);
  const databaseUrl = await createTestDatabase();
  const config = { ...(await createTestConfig()), SUPPORT_EMAIL: 'support@example.com' };
  try {
    const server = await startDevServer({
      databaseUrl,
      port: 0,
      host: '127.0.0.1',
      config,
      logger: createLogger('error', process.stderr),
      translator: { ...builtInTranslator, translateText: async (text, language) => `[${language}] ${text}` },
      mailer: new FakeMailer(),
      async seed(dependencies) {
        await seedDatabase(dependencies.database, dependencies.clock.now());
        if (process.argv.includes('--demo')) await seedDemoContent(dependencies);
      },
    });
    const url = `http://127.0.0.1:${server.port}`;
    config.PUBLIC_URL = url;
    console.log(JSON.stringify({ url, databaseUrl }));

    await shutdownRequest;
    await server.stop();
  } finally {
    await dropDatabase(databaseUrl);
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
    process.stdin.destroy();
  }
});
