import {addDays, getBusinessDate} from '@dinavaravu/domain';
import type {AppDependencies} from '../../src/context';
import {staffRepository} from '../../src/db/repositories';
import {runInTransaction} from '../../src/db/transaction';
import {createDemoBusiness, type DemoStaff} from './business';
import {createLines} from './loanBook';
import {planNewLoans, planOwnerCommands} from './management';
import {createRandom} from './random';
import {planShifts} from './shifts';
import {
  buildCalendar,
  getWorkingHours,
  listWorkingDates,
  runEvents,
} from './timeline';
import type {Demo} from './types';

const DEFAULT_SEED = 625_001;
const HISTORY_DAYS = 31;
const SYNC_SPACING_MS = 70_000;

function recordHistory(demo: Demo, nowMs: number): void {
  const {setupDate, today, calendar} = demo;
  const lines = createLines(demo);
  runEvents(planNewLoans(demo, lines, setupDate), setupDate, nowMs);

  const dates = listWorkingDates(addDays(setupDate, 1), today, calendar);
  dates.forEach((date, index) => {
    const workingDaysAgo = dates.length - 1 - index;
    const events = [
      ...planNewLoans(demo, lines, date),
      ...planShifts(demo, lines, date, workingDaysAgo),
      planOwnerCommands(demo, lines, date, workingDaysAgo),
    ];
    runEvents(events, date, nowMs);
  });
}

function recordSyncTimes(
  {anbu, priya, karthik, murugan}: DemoStaff,
  nowMs: number,
): void {
  [priya, anbu, karthik, murugan].forEach((agent, index) => {
    const now = new Date(nowMs - index * SYNC_SPACING_MS).toISOString();
    staffRepository.updateRow({...agent, now}, agent.staff.id, {
      lastSyncedAt: now,
    });
  });
}

/**
 * Creates Sri Lakshmi Finance with a month of history that ends at the time of `dependencies`.
 * The same `seed` and time give the same data, except for the ids that the server generates.
 */
export async function seedDemoBusiness(
  dependencies: AppDependencies,
  seed = DEFAULT_SEED,
): Promise<void> {
  const nowMs = dependencies.getTimeMs();
  const today = getBusinessDate(nowMs);
  const setupDate = addDays(today, -HISTORY_DAYS);
  const setupMs = getWorkingHours(setupDate, nowMs).startMs;
  const random = createRandom(seed);
  const calendar = buildCalendar(today);
  const staff = createDemoBusiness(
    {...dependencies, getTimeMs: () => setupMs},
    random,
    calendar,
  );
  const demo: Demo = {random, today, setupDate, calendar, staff, uploads: []};

  runInTransaction(dependencies.db, () => {
    recordHistory(demo, nowMs);
    recordSyncTimes(staff, nowMs);
  });
  await Promise.all(demo.uploads);
}
