import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/database/connection.js';
import type { ServerFrame } from '../../src/modules/realtime/frames.js';
import { createSocketPushGateway } from '../../src/modules/notifications/push-gateway.js';
import { startServer } from '../../src/server.js';
import type { TestServer } from './server.js';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** A full server instance on the test's database, with its own pool, worker and real push gateway. */
export async function startInstance(server: TestServer, databaseUrl = server.databaseUrl) {
  const pool = createPool(databaseUrl, server.logger);
  const database = createDatabase(pool);
  const pushGateway = createSocketPushGateway(database, server.clock);
  const dependencies = { ...server.dependencies, database, pushGateway };
  const instance = await startServer({
    app: createApp(dependencies),
    port: 0,
    host: '127.0.0.1',
    pool,
    dependencies,
  });
  let stopResult: Promise<void> | undefined;
  const stop = () => (stopResult ??= instance.stop());
  onTestFinished(stop);
  return { port: instance.port, stop };
}

/** Resolves after the `ready` frame. The client records every frame, and closes with the test. */
export async function connectSocket(
  { port }: { port: number },
  { token }: { token: string },
  options: WebSocket.ClientOptions = {},
) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/ws?token=${token}`, options);
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);
  onTestFinished(() => socket.terminate());

  function listFrames<Type extends ServerFrame['type']>(type: Type) {
    return frames.filter((frame): frame is Extract<ServerFrame, { type: Type }> => frame.type === type);
  }

  /** Resolves with the frames of `type` once there are at least `count`. */
  function waitForFrames<Type extends ServerFrame['type']>(type: Type, count = 1) {
    return vi.waitUntil(() => listFrames(type).length >= count && listFrames(type), WAIT_OPTIONS);
  }

  const sendFrame = (frame: object) => socket.send(JSON.stringify(frame));

  async function joinChat(chatId: string) {
    const joinCount = listFrames('joined').length;
    sendFrame({ type: 'join', chatId });
    await waitForFrames('joined', joinCount + 1);
  }

  await waitForFrames('ready');
  return { socket, closeCode, listFrames, waitForFrames, sendFrame, joinChat };
}
