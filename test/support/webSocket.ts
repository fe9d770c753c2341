import { createRequire } from 'node:module';

// Jest's presets resolve the package's browser export, which only throws.
const { WebSocket } = createRequire(__filename)('ws');

/** A real client in place of React Native's. `instances` lets a test drop the app's connection. */
class TestWebSocket extends WebSocket {
  static instances = [];

  constructor(url, protocols) {
    super(url, protocols);
    // As on a phone, an error without a listener is not an exception.
    this.on('error', () => undefined);
    TestWebSocket.instances.push(this);
  }
}

globalThis.WebSocket = TestWebSocket;

// reconnecting-websocket leaves its backoff timer running after close(), which would keep a Jest worker alive.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...timerArguments) => startTimer(...timerArguments).unref();
