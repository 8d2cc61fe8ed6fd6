import fc from 'fast-check';
import {inject, test} from 'vitest';
import {waitUntilIdle} from '../support/phoneNetwork';
import {deviceFaultSteps, networkSteps, serverFaultSteps} from './faultSteps';
import * as invariants from './finalInvariants';
import {officeSteps} from './officeSteps';
import {stopFaults, syncEveryUser} from './recovery';
import {assertPhoneBalances} from './stepInvariants';
import {otherUserSteps, recordSteps} from './userSteps';
import {createWorld} from './world';

const STEP_GROUPS = [
  {steps: recordSteps, weight: 30},
  {steps: networkSteps, weight: 33},
  {steps: deviceFaultSteps, weight: 15},
  {steps: otherUserSteps, weight: 9},
  {steps: officeSteps, weight: 9},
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

async function runStep(world, [stepName, phoneIndex, choice]) {
  await STEPS[stepName](world, world.phones[phoneIndex], choice);
  await waitUntilIdle();
  for (const phone of world.phones) {
    if (!phone.isAlive()) {
      await phone.restartApp();
    }
    assertPhoneBalances(world, phone);
  }
}

async function assertFinalState(world) {
  invariants.assertEachRecordStoredOnce(world);
  invariants.assertPhotosStored(world);
  invariants.assertReceiptNumbersUnique(world);
  await syncEveryUser(world, async (phone, user) => {
    invariants.assertOutboxSettled(phone);
    invariants.assertPhoneTotals(world, phone);
    await invariants.assertCacheEqualsFreshPull(world, phone, user);
  });
  for (const office of world.offices) {
    await invariants.assertEveryDayApprovable(world, office);
  }
}

async function runScenario(steps) {
  const world = await createWorld();
  try {
    for (const step of steps) {
      await runStep(world, step);
    }
    await stopFaults(world);
    await assertFinalState(world);
  } finally {
    world.server.stopServer();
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
