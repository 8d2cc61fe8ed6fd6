import {expect, test, vi} from 'vitest';
import {createSmtpCodeSender} from '../../src/modules/auth/codeSender';
import {startMailRelay} from '../support/mailRelay';
import {expectError} from '../support/responses';
import {startTestServer} from '../support/testServer';

const PHONE = '+919876543210';

test('mails the registered text to the gateway address of the number', async () => {
  const {settings, messages} = await startMailRelay();

  await createSmtpCodeSender(settings).sendCode(PHONE, '004217');

  expect(messages).toEqual([
    {
      sender: 'codes@example.com',
      recipients: ['919876543210@sms.example.com'],
      body: '004217 is your code.',
    },
  ]);
});

test('keeps only the digits of the number in the recipient', async () => {
  const {settings, messages} = await startMailRelay();

  await createSmtpCodeSender(settings).sendCode(
    `${PHONE}@example.com,\r\nBcc: other`,
    '004217',
  );

  expect(messages[0].recipients).toEqual(['919876543210@sms.example.com']);
});

test('authenticates with the credentials in SMTP_URL', async () => {
  const onAuth = vi.fn((auth, _session, callback) =>
    callback(null, {user: auth.username}),
  );
  const {settings} = await startMailRelay({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth,
  });
  const url = settings.SMTP_URL.replace('//', '//relay:p%40ss@');

  await createSmtpCodeSender({...settings, SMTP_URL: url}).sendCode(
    PHONE,
    '004217',
  );

  expect(onAuth.mock.calls[0][0]).toMatchObject({
    username: 'relay',
    password: 'p@ss',
  });
});

// Nodemailer's default socket timeout is ten minutes, which exceeds the timeout of this test.
test('times out when the relay stops answering', async () => {
  const {settings} = await startMailRelay({onRcptTo() {}});

  await expect(
    createSmtpCodeSender(settings, 500).sendCode(PHONE, '004217'),
  ).rejects.toMatchObject({code: 'ETIMEDOUT'});
});

test('a refused recipient becomes a 503 that does not quote the number', async () => {
  const {settings} = await startMailRelay({
    onRcptTo: ({address}, _session, callback) =>
      callback(new Error(`Unknown recipient ${address}`)),
  });
  const server = await startTestServer({
    codeSender: createSmtpCodeSender(settings),
  });

  const error = await expectError(
    server.anonymous.post('/auth/code', {phone: PHONE}),
    503,
    'code_not_sent',
  );

  expect(error.message).not.toContain('9876543210');
});
