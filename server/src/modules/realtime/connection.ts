import PQueue from 'p-queue';
import type { WebSocket } from 'ws';
import type { Viewer } from '../../http/route.js';
import type { ServerFrame } from './frames.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Connection {
  socket: WebSocket;
  viewer: Viewer;
  /** The chats whose messages this socket asked for. It grants nothing: each delivery checks membership. */
  joinedChatIds: Set<string>;
  /** Handles the socket's frames one at a time, so that its messages are stored in the order sent. */
  frameQueue: PQueue;
  isAwaitingPong: boolean;
}

export function createConnection(socket: WebSocket, viewer: Viewer): Connection {
  return {
    socket,
    viewer,
    joinedChatIds: new Set(),
    frameQueue: new PQueue({ concurrency: 1 }),
    isAwaitingPong: false,
  };
}

/** Disconnects a client that has stopped reading, which bounds the memory that it holds. */
export function sendFrame({ socket }: Connection, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** The open connections of this process. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  get isEmpty(): boolean {
    return this.connectionsByUserId.size === 0;
  }

  add(connection: Connection): void {
    const userId = connection.viewer.id;
    this.connectionsByUserId.set(userId, [...this.listByUsers([userId]), connection]);
  }

  remove(connection: Connection): void {
    const userId = connection.viewer.id;
    const remaining = this.listByUsers([userId]).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUserId.set(userId, remaining);
    else this.connectionsByUserId.delete(userId);
  }

  listByUsers(userIds: string[]): Connection[] {
    return [...new Set(userIds)].flatMap((userId) => this.connectionsByUserId.get(userId) ?? []);
  }

  listAll(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }
}
