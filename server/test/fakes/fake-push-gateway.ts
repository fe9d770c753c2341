import type { PushGateway } from '../../src/modules/notifications/push-gateway.js';

/** Records its calls in memory. `send` is called by a job, so run the queued jobs before reading `sent`. */
export class FakePushGateway implements PushGateway {
  readonly tokens: string[] = [];
  readonly sent: { userId: string; title: string; body: string }[] = [];

  async register(token: string) {
    this.tokens.push(token);
  }

  async send(userId: string, title: string, body: string) {
    this.sent.push({ userId, title, body });
  }
}
