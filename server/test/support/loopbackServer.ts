import {once} from 'node:events';
import {getBusinessDate} from '@dinavaravu/domain';
import {pino} from 'pino';
import {createDevDependencies} from '../../dev/createDevDependencies';
import {SIGN_IN_CODE} from '../../dev/testLogins';
import {createApp} from '../../src/app';
import {createHttpClient} from './httpClient';

/** A Friday. */
export const TODAY = '2027-01-08';
export const START_TIME_MS = Date.parse(`${TODAY}T04:00:00.000Z`);
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Starts the production app on in-memory storage, with a clock that stands at 09:30 in India. */
export async function listenOnLoopback(overrides = {}, buildApp = createApp) {
  const {getTimeMs = () => START_TIME_MS} = overrides;
  let advancedMs = 0;
  const dependencies = createDevDependencies({
    logger: pino({level: process.env.LOG_LEVEL ?? 'silent'}),
    ...overrides,
    getTimeMs: () => getTimeMs() + advancedMs,
  });
  const listener = buildApp(dependencies).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const createClient = token => createHttpClient(() => listener, token);
  const anonymous = createClient();

  return {
    ...dependencies,
    listener,
    anonymous,
    createClient,
    getTimestamp: () => new Date(dependencies.getTimeMs()).toISOString(),
    getDate: () => getBusinessDate(dependencies.getTimeMs()),
    advanceTime(durationMs) {
      advancedMs += durationMs;
    },
    /** Returns a client together with the response of `/auth/verify`. */
    async signIn(phone) {
      await anonymous.post('/auth/code', {phone}).expect(200);
      const {body} = await anonymous
        .post('/auth/verify', {phone, code: SIGN_IN_CODE})
        .expect(200);
      return {...createClient(body.token), ...body};
    },
  };
}
