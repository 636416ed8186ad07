import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A loopback SMTP server that keeps every message in memory. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const messages: CaughtMail[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 })),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, html: html || '' };
          messages.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is reported as a server error.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    setIsAvailable: (value: boolean) => (isAvailable = value),
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
