import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

// Shorter than the app's 15 s request timeout, so that the user sees the server's message.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      await transport.sendMail({ from, ...message }).catch((error: NodeJS.ErrnoException) => {
        // The original message quotes the recipient's address, which must not reach the logs.
        throw new Error(`SMTP delivery failed with code ${error.code}`);
      });
    },
  };
}
