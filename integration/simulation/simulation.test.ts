import fc from 'fast-check';
import {inject, test} from 'vitest';
import {waitUntilIdle} from '../support/phoneNetwork';
import {deviceFaultSteps, networkSteps, serverFaultSteps} from './faultSteps';
import * as invariants from './finalInvariants';
import {officeSteps, reviewSteps} from './officeSteps';
import {stopFaults, syncEveryUser} from './recovery';
import {assertPhoneBalances} from './stepInvariants';
import {otherUserSteps, recordSteps, submitDay} from './userSteps';
import {createSystem} from './system';

const STEP_GROUPS = [
  {steps: recordSteps, weight: 30},
  {steps: networkSteps, weight: 27},
  {steps: deviceFaultSteps, weight: 15},
  {steps: {submitDay, ...reviewSteps}, weight: 12},
  {steps: otherUserSteps, weight: 6},
  {steps: officeSteps, weight: 6},
  {steps: serverFaultSteps, weight: 4},
];
const STEPS = Object.assign({}, ...STEP_GROUPS.map(group => group.steps));
const MAX_STEP_COUNT = 300;
const SHRINK_TIME_LIMIT_MS = 120_000;

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...STEP_GROUPS.map(({steps, weight}) => ({
      weight,
      arbitrary: fc.constantFrom(...Object.keys(steps)),
    })),
  ),
  // The two phones of one agent get the most steps, because they conflict the most.
  fc.constantFrom(0, 0, 0, 1, 1, 2, 2, 3, 4),
  fc.nat(9999),
);
const scenarioArbitrary = fc.array(fc.noShrink(stepArbitrary), {
  maxLength: MAX_STEP_COUNT,
  size: 'max',
});

async function runStep(system, [stepName, phoneIndex, choice]) {
  await STEPS[stepName](system, system.phones[phoneIndex], choice);
  await waitUntilIdle();
  for (const phone of system.phones) {
    if (!phone.isAlive()) {
      await phone.restartApp();
    }
    assertPhoneBalances(system, phone);
  }
}

async function assertFinalState(system) {
  invariants.assertEachRecordStoredOnce(system);
  invariants.assertPhotosStored(system);
  invariants.assertReceiptNumbersUnique(system);
  await syncEveryUser(system, async (phone, user) => {
    invariants.assertOutboxSettled(phone);
    invariants.assertPhoneTotals(system, phone);
    await invariants.assertCacheEqualsFreshPull(system, phone, user);
  });
  for (const office of system.offices) {
    await invariants.assertEveryDayApprovable(system, office);
  }
}

async function runScenario(steps) {
  const system = await createSystem();
  try {
    for (const step of steps) {
      await runStep(system, step);
    }
    await stopFaults(system);
    await assertFinalState(system);
  } finally {
    system.server.stopServer();
  }
}

test.each(inject('seeds'))(
  'seed %i: each saved record reaches the server once',
  seed =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed,
      numRuns: 1,
      unbiased: true,
      interruptAfterTimeLimit: SHRINK_TIME_LIMIT_MS,
    }),
);
