import pg from 'pg';
import { type DatabaseEvent, EVENT_CHANNEL } from '../../database/events.js';
import type { Logger } from '../../logger.js';

const RECONNECT_DELAY_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface ListenerOptions {
  clientConfig: pg.ClientConfig;
  logger: Logger;
  onEvent(event: DatabaseEvent): void;
  /** Events published from now until `isListening` is true again never arrive. */
  onDisconnect(): void;
}

/** Receives the events of all processes on a dedicated connection, which it reopens until stopped. */
export async function startListener({ clientConfig, logger, onEvent, onDisconnect }: ListenerOptions) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;
  let isStopped = false;

  const logError = (err: unknown) => logger.warn({ err }, 'Event listener connection failed');

  function handleEnd(): void {
    isListening = false;
    if (isStopped) return;
    onDisconnect();
    reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<void> {
    client = new pg.Client({
      ...clientConfig,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', logError);
    // `end` also follows a failed attempt to connect.
    client.once('end', handleEnd);
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as DatabaseEvent));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      isListening = true;
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  await connect();
  return {
    isListening: () => isListening,
    async stop(): Promise<void> {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
