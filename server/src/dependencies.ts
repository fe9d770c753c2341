import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { Logger } from './logger.js';
import type { Mailer } from './mail/mailer.js';
import type { PushGateway } from './modules/notifications/push-gateway.js';
import type { Translator } from './modules/translation/index.js';

/** What an entry point supplies to `createApp` and `startWorker`. Handlers and jobs receive it as is. */
export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushGateway: PushGateway;
  translator: Translator;
}
