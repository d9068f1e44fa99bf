import { createTransport } from 'nodemailer';
import type { Config } from '../config/loadConfig.ts';
import { isLoopbackUrl } from '../config/variables.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const isLoopback = isLoopbackUrl(SMTP_URL);
  // Nodemailer reads transport options from the query string of a connection URL.
  const url = new URL(SMTP_URL);
  url.searchParams.set(isLoopback ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(message) {
      await transport.sendMail({ from: MAIL_FROM, ...message });
    },
  };
}
