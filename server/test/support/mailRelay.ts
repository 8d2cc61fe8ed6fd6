import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';
import {startMailRelay} from '../support/mailRelay';

/** Starts an SMTP server on a loopback port. `settings` are the variables that point at it. */
export async function startMailRelay(options = {}) {
  const messages = [];
  const relay = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, {envelope}, callback) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({address}) => address),
        body: (await text(stream)).split('\r\n\r\n')[1].trim(),
      });
      callback();
    },
    ...options,
  });
  const listener = relay.listen(0, '127.0.0.1');
  onTestFinished(() => void relay.close());
  await once(listener, 'listening');
  return {
    messages,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      SMS_FROM_ADDRESS: 'codes@example.com',
      SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
      SMS_MESSAGE_TEMPLATE: '{code} is your code.',
    },
  };
}
