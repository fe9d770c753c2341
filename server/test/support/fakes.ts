import type { MailMessage } from '../../src/mail/mailer.js';

export const START_TIME = '2027-01-10T03:00:00.000Z';

export class FakeClock {
  private time = new Date(START_TIME).getTime();

  now() {
    return new Date(this.time);
  }

  set(time: string | Date) {
    this.time = new Date(time).getTime();
  }

  advance(durationMs: number) {
    this.time += durationMs;
  }
}

export class FakeMailer {
  readonly messages: MailMessage[] = [];

  async send(message: MailMessage) {
    this.messages.push(message);
  }
}
