import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { createApi } from '../support/serverRequests';
import { extractResetCode, startTestServer } from '../support/testServer';

const REFUSED_ADDRESS = 'refused@example.com';

const messages = [];
const relay = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) => callback(null, { user: `${username}:${password}` }),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, { envelope, user }, callback) {
    messages.push({
      user,
      recipients: envelope.rcptTo.map(({ address }) => address),
      source: await text(stream),
    });
    callback();
  },
});
let server;

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://sender:secret@127.0.0.1:${relay.server.address().port}`;
  server = await startTestServer({
    mailer: createSmtpMailer({ smtpUrl, mailFrom: 'Benchtag <benchtag@example.com>' }),
  });
});

afterAll(async () => {
  await server?.stop();
  await new Promise((resolve) => relay.close(resolve));
});

async function requestMail(email) {
  await createApi(server)
    .requestReset(await server.registerAccount({ email }))
    .expect(202);
  await server.context.backgroundTasks.drain();
  return messages.find(({ recipients }) => recipients.includes(email));
}

test('a code delivered over SMTP resets the password', async () => {
  const email = 'delivered@example.com';
  const code = extractResetCode((await requestMail(email)).source);
  await createApi(server).confirmReset({ email, code, password: 'a new password' }).expect(204);
});

test('the mailer uses MAIL_FROM and the credentials in SMTP_URL', async () => {
  expect(await requestMail('sender@example.com')).toMatchObject({
    user: 'sender:secret',
    source: expect.stringContaining('From: Benchtag <benchtag@example.com>'),
  });
});

test('a refused mail is logged without its recipient', async () => {
  await requestMail(REFUSED_ADDRESS);
  expect(server.logLines.join()).toContain('EENVELOPE');
  expect(server.logLines.join()).not.toContain(REFUSED_ADDRESS);
});
