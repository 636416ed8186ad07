import { LIMITS } from '@fingerpost/domain/limits';
import { createTransport } from 'nodemailer';
import { GatewayError } from './gateway-error';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface MailGateway {
  /** Resolves once the mail server has accepted the message; rejects with a `GatewayError`. */
  send(message: MailMessage): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
}

// RFC 3463: 5.1.1 to 5.1.3 and 5.1.10 reject the recipient itself. Other 5xx replies, such as
// "relaying denied", follow from a setting that the council can correct, so they are retried.
const UNKNOWN_RECIPIENT = /^5\d\d[ -]5\.1\.(1|2|3|10)\b/;

function translateSmtpError(cause: SmtpError): GatewayError {
  if (cause.command === 'RCPT TO' && UNKNOWN_RECIPIENT.test(cause.response ?? '')) {
    return new GatewayError('The mail server does not know a recipient’s address.', {
      cause,
      isPermanent: true,
    });
  }
  if (cause.code === 'EAUTH')
    return new GatewayError('The mail server refused the user name or password.', { cause });
  if (cause.response)
    return new GatewayError(`The mail server refused the message (code ${cause.response.slice(0, 3)}).`, {
      cause,
    });
  if (cause.code === 'ETIMEDOUT')
    return new GatewayError('The mail server did not answer in time.', { cause });
  return new GatewayError('The mail server could not be reached, or its certificate is not trusted.', {
    cause,
  });
}

export function createSmtpGateway(
  url: string,
  from: string,
  timeoutMs: number = LIMITS.gatewayTimeoutMs,
): MailGateway {
  // Not pooled, so that a sign-in email never waits behind queued messages.
  const transport = createTransport(
    {
      url,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from },
  );
  return {
    async send({ to, ...message }) {
      await transport.sendMail({ ...message, to: { name: '', address: to } }).catch((error: SmtpError) => {
        throw translateSmtpError(error);
      });
    },
  };
}
