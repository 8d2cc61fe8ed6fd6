import {createTransport} from 'nodemailer';
import type {Environment} from '../../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface CodeSender {
  sendCode(phone: string, code: string): Promise<void>;
}

type SmtpSettings = Pick<
  Environment,
  | 'SMTP_URL'
  | 'SMS_FROM_ADDRESS'
  | 'SMS_GATEWAY_ADDRESS'
  | 'SMS_MESSAGE_TEMPLATE'
>;

/** Delivers codes through an email-to-SMS gateway. */
export function createSmtpCodeSender(
  settings: SmtpSettings,
  timeoutMs = SMTP_TIMEOUT_MS,
): CodeSender {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendCode(phone, code) {
      await transport.sendMail({
        from: settings.SMS_FROM_ADDRESS,
        to: settings.SMS_GATEWAY_ADDRESS.replace(
          '{phone}',
          phone.replace(/\D/g, ''),
        ),
        text: settings.SMS_MESSAGE_TEMPLATE.replaceAll('{code}', code),
      });
    },
  };
}
