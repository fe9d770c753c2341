import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import type pg from 'pg';
import { WebSocket, WebSocketServer } from 'ws';
import type { Dependencies } from '../../dependencies.js';
import { findViewer } from '../auth/sessions.js';
import { handleFrame } from './client-frames.js';
import { type Connection, ConnectionRegistry, createConnection, sendFrame } from './connection.js';
import { deliverEvent } from './event-delivery.js';
import { CLOSE_CODES } from './frames.js';
import { type Handshake, parseHandshake, refuseHandshake } from './handshake.js';
import { createKeyedQueue } from './keyed-queue.js';
import { startListener } from './listener.js';

export const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_SOCKETS_PER_USER = 20;
const FRAME_LIMIT = { maxFrames: 200, windowMs: 10_000 };
// 2,000 code points take up to 24,000 bytes as JSON escapes.
const SOCKET_OPTIONS = { noServer: true, maxPayload: 32 * 1024, closeTimeout: 5000 };

function receiveFrames(dependencies: Dependencies, connection: Connection, { language }: Handshake): void {
  const { socket, frameQueue } = connection;
  let windowEnd = 0;
  let frameCount = 0;
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== WebSocket.OPEN) return;
    const now = dependencies.clock.now().getTime();
    if (now >= windowEnd) {
      windowEnd = now + FRAME_LIMIT.windowMs;
      // Frames that still wait count against the new window, which bounds the queue.
      frameCount = frameQueue.size;
    }
    frameCount += 1;
    if (frameCount > FRAME_LIMIT.maxFrames) socket.close(CLOSE_CODES.rateLimited);
    else void frameQueue.add(() => handleFrame(dependencies, connection, data.toString(), language));
  });
}

async function confirmConnection(
  dependencies: Dependencies,
  connection: Connection,
  { token }: Handshake,
): Promise<void> {
  // A session that ended during the handshake published its event before this socket was in the registry.
  if (!(await findViewer(dependencies, token))) return connection.socket.close(CLOSE_CODES.sessionEnded);
  await dependencies.pushGateway.register(connection.viewer.sessionId);
  sendFrame(connection, { type: 'ready' });
}

function checkHeartbeat(connection: Connection): void {
  if (connection.isAwaitingPong) return connection.socket.terminate();
  connection.isAwaitingPong = true;
  connection.socket.ping();
}

/** Serves `/ws` on `httpServer`. `stop` finishes the frames already received and closes every socket. */
export async function startRealtimeServer(httpServer: Server, pool: pg.Pool, dependencies: Dependencies) {
  const { database, logger } = dependencies;
  const socketServer = new WebSocketServer(SOCKET_OPTIONS);
  const registry = new ConnectionRegistry();
  const deliveryQueue = createKeyedQueue();

  function closeSockets(code: number): void {
    for (const { socket } of registry.listAll()) socket.close(code);
  }

  const listener = await startListener({
    clientConfig: pool.options,
    logger,
    onDisconnect: () => closeSockets(CLOSE_CODES.resynchronize),
    onEvent: (event) =>
      deliveryQueue.add('chatId' in event ? event.chatId : event.userId, () =>
        deliverEvent(database, registry, event).catch((err: unknown) => {
          logger.error({ err }, 'Event delivery failed');
          closeSockets(CLOSE_CODES.resynchronize);
        }),
      ),
  });

  function openConnection(connection: Connection, handshake: Handshake): void {
    const { socket, frameQueue } = connection;
    registry.add(connection);
    socket.on('close', () => registry.remove(connection));
    // `ws` closes the socket itself after a protocol error or an oversized frame.
    socket.on('error', (err) => logger.debug({ err }, 'WebSocket error'));
    socket.on('pong', () => (connection.isAwaitingPong = false));
    frameQueue
      .add(() => confirmConnection(dependencies, connection, handshake))
      .catch((err: unknown) => {
        logger.error({ err }, 'WebSocket registration failed');
        socket.close(CLOSE_CODES.resynchronize);
      });
    receiveFrames(dependencies, connection, handshake);
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const handshake = parseHandshake(request);
    if (!handshake) return refuseHandshake(stream, 404);
    const viewer = await findViewer(dependencies, handshake.token);
    if (!viewer) return refuseHandshake(stream, 401);
    if (!listener.isListening()) return refuseHandshake(stream, 503);
    if (registry.listByUsers([viewer.id]).length >= MAX_SOCKETS_PER_USER) return refuseHandshake(stream, 429);
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      openConnection(createConnection(socket, viewer), handshake),
    );
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    handleUpgrade(request, stream, head).catch((err: unknown) => {
      logger.error({ err }, 'WebSocket handshake failed');
      refuseHandshake(stream, 503);
    });
  });
  const heartbeatTimer = setInterval(() => registry.listAll().forEach(checkHeartbeat), HEARTBEAT_INTERVAL_MS);

  return {
    async stop(): Promise<void> {
      clearInterval(heartbeatTimer);
      // From here, `ws` answers a handshake with 503.
      const socketsClosed = new Promise((resolve) => socketServer.close(resolve));
      const frameQueues = registry.listAll().map(({ frameQueue }) => frameQueue);
      closeSockets(CLOSE_CODES.shutdown);
      await Promise.all([socketsClosed, listener.stop(), ...frameQueues.map((queue) => queue.onIdle())]);
      await deliveryQueue.waitUntilIdle();
    },
  };
}
