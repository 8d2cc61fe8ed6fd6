import {describe, expect, test, vi} from 'vitest';
import {createDevDependencies} from '../../dev/createDevDependencies';
import {SIGN_IN_CODE} from '../../dev/testLogins';
import {DEFAULT_RATE_LIMITS} from '../../src/config';
import {generateCode} from '../../src/modules/auth/codes';
import {expectError, getBody} from '../support/responses';
import {dumpDatabase} from '../support/storage';
import {createPhone} from '../support/testBusiness';
import {DAY_MS, startTestServer} from '../support/testServer';

const PHONE = '+919876543210';
const MINUTE_MS = 60_000;

async function startServer({rateLimits = {}, trustProxy = 0} = {}) {
  const sendCode = vi.fn().mockResolvedValue(undefined);
  const server = await startTestServer({
    codeSender: {sendCode},
    config: {
      ...createDevDependencies().config,
      trustProxy,
      rateLimits: {...DEFAULT_RATE_LIMITS, ...rateLimits},
    },
  });
  const requestCode = (phone = PHONE) =>
    server.anonymous.post('/auth/code', {phone});
  return {
    ...server,
    sendCode,
    requestCode,
    verifyCode: (code = SIGN_IN_CODE, phone = PHONE) =>
      server.anonymous.post('/auth/verify', {phone, code}),
    async requestTenCodes(expectedStatus) {
      for (let index = 0; index < 10; index += 1) {
        await requestCode().expect(expectedStatus);
        server.advanceTime(MINUTE_MS);
      }
    },
  };
}

describe('POST /auth/code', () => {
  test('generates codes of six digits', () => {
    const codes = Array.from({length: 1000}, generateCode);

    expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
  });

  test('gives a known and an unknown number the same answer', async () => {
    const server = await startServer();
    await server.signIn(PHONE);
    server.advanceTime(MINUTE_MS);

    expect(await getBody(server.requestCode())).toEqual(
      await getBody(server.requestCode(createPhone())),
    );
  });

  test.each([
    ['9876543210', 'invalid_request'],
    ['+919876543210\r\nBcc: other@example.com', 'invalid_request'],
    ['+919876543210@example.com,', 'invalid_request'],
    ['+9198765', 'invalid_phone'],
    ['+9109876543210', 'invalid_phone'],
  ])('sends nothing to %j', async (phone, code) => {
    const server = await startServer();

    await expectError(server.requestCode(phone), 400, code);
    expect(server.sendCode).not.toHaveBeenCalled();
  });

  test('allows one send a minute', async () => {
    const server = await startServer();
    await server.requestCode().expect(200);
    server.advanceTime(45_000);

    const error = await expectError(
      server.requestCode().expect('Retry-After', '15'),
      429,
      'rate_limited',
    );

    expect(error.retryAfterSeconds).toBe(15);
  });

  test('sends one code for concurrent requests', async () => {
    const server = await startServer();

    await Promise.all([server.requestCode(), server.requestCode()]);

    expect(server.sendCode).toHaveBeenCalledTimes(1);
  });

  test('allows ten sends a day', async () => {
    const server = await startServer();
    await server.requestTenCodes(200);

    await expectError(server.requestCode(), 429, 'rate_limited');
    server.advanceTime(DAY_MS);
    await server.requestCode().expect(200);
  });

  test('does not count failed sends towards the daily limit', async () => {
    const server = await startServer();
    server.sendCode.mockRejectedValue(new Error('Connection refused'));
    await server.requestTenCodes(503);
    server.sendCode.mockResolvedValue(undefined);

    await server.requestCode().expect(200);
  });

  test.each(['codesPerAddressPerHour', 'codesPerHour'])(
    'enforces %s',
    async limitName => {
      const server = await startServer({rateLimits: {[limitName]: 1}});
      await server.requestCode(createPhone()).expect(200);

      await expectError(server.requestCode(), 429, 'rate_limited');
    },
  );

  test.each([
    [0, 429],
    [1, 200],
  ])(
    'with trustProxy %i, answers a second forwarded address with %i',
    async (trustProxy, status) => {
      const server = await startServer({
        trustProxy,
        rateLimits: {codesPerAddressPerHour: 1},
      });
      await server
        .requestCode(createPhone())
        .set('X-Forwarded-For', '192.0.2.1');

      await server
        .requestCode()
        .set('X-Forwarded-For', '192.0.2.2')
        .expect(status);
    },
  );

  test('lets 100 people sign in from one address', async () => {
    const server = await startServer();

    for (let index = 0; index < 100; index += 1) {
      await server.signIn(createPhone());
    }

    expect(dumpDatabase(server).tokens).toHaveLength(100);
  });
});

describe('POST /auth/verify', () => {
  async function startServerWithCode(options) {
    const server = await startServer(options);
    await server.requestCode().expect(200);
    return server;
  }

  test('refuses a wrong code', async () => {
    const server = await startServerWithCode();

    await expectError(server.verifyCode('000000'), 401, 'invalid_code');
  });

  test("refuses another number's code", async () => {
    const server = await startServerWithCode();

    await expectError(
      server.verifyCode(SIGN_IN_CODE, createPhone()),
      401,
      'invalid_code',
    );
  });

  test('accepts a code once', async () => {
    const server = await startServerWithCode();
    await server.verifyCode().expect(200);

    await expectError(server.verifyCode(), 401, 'invalid_code');
  });

  test.each([
    [5 * MINUTE_MS, 200],
    [5 * MINUTE_MS + 1, 401],
  ])('answers a code that is %i ms old with %i', async (ageMs, status) => {
    const server = await startServerWithCode();
    server.advanceTime(ageMs);

    await server.verifyCode().expect(status);
  });

  test.each([
    [4, 200],
    [5, 429],
  ])(
    'answers the right code after %i wrong ones with %i',
    async (attemptCount, status) => {
      const server = await startServerWithCode();
      for (let index = 0; index < attemptCount; index += 1) {
        await server.verifyCode('000000').expect(401);
      }

      await server.verifyCode().expect(status);
    },
  );

  test('limits attempts per address', async () => {
    const server = await startServerWithCode({
      rateLimits: {verificationsPerAddressPerHour: 1},
    });
    await server.verifyCode('000000', createPhone());

    await expectError(server.verifyCode(), 429, 'rate_limited');
  });

  test('stores a code only as a hash', async () => {
    const server = await startServerWithCode();

    expect(dumpDatabase(server).auth_codes).toMatchObject([
      {code_hash: expect.stringMatching(/^[\da-f]{64}$/)},
    ]);
  });
});
