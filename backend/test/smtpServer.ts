import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/providers/mailer.ts';

export interface LocalSmtpServer {
  url: string;
  /** Oldest first. */
  messages: MailMessage[];
  /** Returns the sign-in code in the newest message to `email`. */
  findSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startSmtpServer(onMessage?: (message: MailMessage) => void): Promise<LocalSmtpServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const message = { to: session.envelope.rcptTo[0]?.address ?? '', subject, text, html: html || undefined };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    findSignInCode: (email) => messages.findLast((message) => message.to === email)?.subject.match(/\d{6}$/)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
