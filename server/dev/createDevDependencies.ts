import {randomBytes} from 'node:crypto';
import {pino} from 'pino';
import {DEFAULT_RATE_LIMITS} from '../src/config';
import type {AppDependencies} from '../src/context';
import {openDatabase} from '../src/db/openDatabase';
import {createMemoryMediaStore} from './memoryMediaStore';
import {SIGN_IN_CODE} from './testLogins';

/** In-memory storage and a fixed sign-in code, for the dev server and the tests. */
export function createDevDependencies(
  overrides: Partial<AppDependencies> = {},
): AppDependencies {
  return {
    config: {
      authSecret: randomBytes(32).toString('hex'),
      trialDays: 30,
      supportContact: 'support@dinavaravu.example',
      trustProxy: 0,
      rateLimits: {
        ...DEFAULT_RATE_LIMITS,
        codeIntervalSeconds: 0,
        codesPerPhonePerDay: 1000,
        requestsPerTokenPerMinute: 1_000_000,
      },
    },
    db: overrides.db ?? openDatabase(':memory:'),
    logger: pino({level: 'error'}),
    mediaStore: createMemoryMediaStore(),
    codeSender: {sendCode: () => Promise.resolve()},
    generateCode: () => SIGN_IN_CODE,
    getTimeMs: Date.now,
    ...overrides,
  };
}
