import {expect, test} from 'vitest';
import {parseEnvironment} from '../src/config';

const REQUIRED_VARIABLES = {
  DATA_DIRECTORY: '/var/lib/dinavaravu',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://relay:password@mail.example.com',
  SMS_FROM_ADDRESS: 'codes@example.com',
  SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
};

const parseOverrides = overrides =>
  parseEnvironment({...REQUIRED_VARIABLES, ...overrides});

test('the defaults listen on loopback and trust no proxy', () => {
  expect(parseOverrides()).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
    TRIAL_DAYS: 30,
  });
});

test('an empty optional variable takes its default', () => {
  expect(
    parseOverrides({PORT: '', TRIAL_DAYS: ' ', SUPPORT_CONTACT: ''}),
  ).toEqual(parseOverrides());
});

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named', name => {
  expect(() => parseOverrides({[name]: undefined})).toThrow(name);
});

test.each([
  ['AUTH_SECRET', 'short-secret'],
  ['SMTP_URL', 'https://relay:password@mail.example.com'],
  ['SMS_GATEWAY_ADDRESS', 'fixed@gateway.example.com'],
  ['SMS_MESSAGE_TEMPLATE', 'Welcome'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0'],
  ['TRIAL_DAYS', 'thirty'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is reported by name, without its value', (name, value) => {
  const parseInvalidValue = () => parseOverrides({[name]: value});

  expect(parseInvalidValue).toThrow(name);
  expect(parseInvalidValue).not.toThrow(value);
});

test.each([
  ['1', 1],
  ['loopback, 10.0.0.0/8,::1', ['loopback', '10.0.0.0/8', '::1']],
])('TRUST_PROXY=%s is accepted', (value, expected) => {
  expect(parseOverrides({TRUST_PROXY: value}).TRUST_PROXY).toEqual(expected);
});
