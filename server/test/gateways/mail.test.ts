import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpGateway } from '../../src/gateways/mail';

const MESSAGE = { to: 'ann@village.example', subject: 'Café closed', text: 'Sorry.', html: '<p>Sorry.</p>' };

async function startSmtpServer(handlers = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...handlers,
  }).on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const stop = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(stop);
  return { url: `smtp://user:password@127.0.0.1:${listener.address().port}`, messages, stop };
}

function createRefusal(responseCode, text) {
  return (_argument, _session, callback) => callback(Object.assign(new Error(text), { responseCode }));
}

function sendMessage(url, values, timeoutMs) {
  return createSmtpGateway(url, 'Council <guide@village.example>', timeoutMs).send({ ...MESSAGE, ...values });
}

test('a message arrives with its sender, recipient and text', async () => {
  const { url, messages } = await startSmtpServer();
  await sendMessage(url);
  expect(messages).toMatchObject([
    {
      from: { value: [{ address: 'guide@village.example' }] },
      to: { text: MESSAGE.to },
      subject: 'Café closed',
      text: 'Sorry.',
    },
  ]);
});

test('a line break in a subject adds no header', async () => {
  const { url, messages } = await startSmtpServer();
  await sendMessage(url, { subject: 'Closed\r\nBcc: bob@village.example' });
  expect(messages[0].headers.has('bcc')).toBe(false);
});

test.each(['onConnect', 'onRcptTo'])('a server that stalls at %s is a timeout', async (handlerName) => {
  const { url } = await startSmtpServer({ [handlerName]: () => {} });
  await expect(sendMessage(url, {}, 250)).rejects.toThrow('did not answer in time');
});

test('a stopped server is unreachable', async () => {
  const { url, stop } = await startSmtpServer();
  await stop();
  await expect(sendMessage(url)).rejects.toThrow('could not be reached');
});

test('a wrong password is named', async () => {
  const { url } = await startSmtpServer({ onAuth: createRefusal(535, 'No') });
  await expect(sendMessage(url)).rejects.toThrow('user name or password');
});

test.each([
  [550, '5.1.1 <ann@village.example> does not exist', true],
  [550, '5.7.1 Relaying to <ann@village.example> denied', false],
  [451, '4.7.1 Try <ann@village.example> later', false],
])(
  'the reply %i %s has isPermanent %s and is reported without the address',
  async (code, text, isPermanent) => {
    const { url } = await startSmtpServer({ onRcptTo: createRefusal(code, text) });
    await expect(sendMessage(url)).rejects.toMatchObject({
      isPermanent,
      message: expect.not.stringContaining('@'),
    });
  },
);
