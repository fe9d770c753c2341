// Its fork partysocket needs the globals Event, EventTarget and MessageEvent, which React Native lacks.
import ReconnectingWebSocket from 'reconnecting-websocket';
import { create } from 'zustand';

import { getAbsoluteUrl } from './client';
import type { Schemas } from './types';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const SESSION_ENDED_CODE = 4401;

export type ServerFrame = Schemas['ServerFrame'];

interface Connection {
  send: (frame: Schemas['ClientFrame']) => void;
  /** True from the server's `ready` frame until the socket closes. */
  isReady: boolean;
}

const useConnectionStore = create<{ connection: Connection | null; restartCount: number }>()(() => ({
  connection: null,
  restartCount: 0,
}));

export function useIsSocketReady(): boolean {
  return useConnectionStore(({ connection }) => connection?.isReady ?? false);
}

/** Drops the frame unless the socket is ready, so a caller sends again after the next `ready`. */
export function sendFrame(frame: Schemas['ClientFrame']): void {
  const { connection } = useConnectionStore.getState();
  if (connection?.isReady) connection.send(frame);
}

/** Asks for a new socket at once. The library's own `reconnect()` waits for the current backoff to end. */
export function restartSocket(): void {
  useConnectionStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}

export function useSocketRestartCount(): number {
  return useConnectionStore(({ restartCount }) => restartCount);
}

interface SocketOptions {
  token: string;
  language: string;
  onFrame: (frame: ServerFrame) => void;
  onSessionEnd: () => void;
}

/** Opens the session's one socket, which reconnects with backoff until the returned function closes it. */
export function openSocket({ token, language, onFrame, onSessionEnd }: SocketOptions): () => void {
  const url = getAbsoluteUrl(`/ws?token=${encodeURIComponent(token)}&language=${language}`);
  const socket = new ReconnectingWebSocket(url.replace(/^http/, 'ws'), [], {
    // The random part spreads the reconnections that follow a server restart.
    minReconnectionDelay: 1000 + Math.random() * 1000,
    reconnectionDelayGrowFactor: 2,
    maxReconnectionDelay: 30_000,
    connectionTimeout: RESPONSE_TIMEOUT_MS,
    maxEnqueuedMessages: 0,
  });
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  function clearResponseTimer(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
  }

  // The server answers every frame, so silence means that the network dropped the connection unannounced.
  function startResponseTimer(): void {
    responseTimer ??= setTimeout(() => socket.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  function send(frame: Schemas['ClientFrame']): void {
    startResponseTimer();
    socket.send(JSON.stringify(frame));
  }

  function setIsReady(isReady: boolean): void {
    useConnectionStore.setState({ connection: { send, isReady } });
  }

  socket.onopen = startResponseTimer;
  socket.onmessage = ({ data }: { data: string }) => {
    const frame = JSON.parse(data) as ServerFrame;
    clearResponseTimer();
    if (frame.type === 'ready') setIsReady(true);
    onFrame(frame);
  };
  socket.onclose = ({ code }) => {
    clearResponseTimer();
    setIsReady(false);
    if (code === SESSION_ENDED_CODE) onSessionEnd();
  };
  setIsReady(false);
  const pingTimer = setInterval(() => sendFrame({ type: 'ping' }), PING_INTERVAL_MS);

  return () => {
    clearInterval(pingTimer);
    clearResponseTimer();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    useConnectionStore.setState({ connection: null });
  };
}
