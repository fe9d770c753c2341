import type { Mailer, MailMessage } from '../src/mail/mailer.js';

/** Stands in for SMTP: keeps each recipient's last message, and reports every message to `onSend`. */
export class FakeMailer implements Mailer {
  private readonly lastMessages = new Map<string, MailMessage>();

  constructor(private readonly onSend?: (message: MailMessage) => void) {}

  async send(message: MailMessage): Promise<void> {
    this.lastMessages.set(message.to, message);
    this.onSend?.(message);
  }

  findLastMessage(to: string): MailMessage | undefined {
    return this.lastMessages.get(to);
  }
}
