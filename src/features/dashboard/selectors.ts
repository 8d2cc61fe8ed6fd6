import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {buildPlan} from '../assignments/plan';
import {selectPlanSources} from '../assignments/selectors';
import {selectDaySessions} from '../daySessions/selectors';
import {selectStaff} from '../records/cacheSelectors';
import {selectCustomersByLineId} from '../records/customerSelectors';
import {selectLoanAccountsById} from '../records/loanSelectors';

// These parts of the Dashboard come from the cache, so they work offline.

export const FIRST_STEPS = ['line', 'customer', 'agent', 'assignment'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

const selectTodayLines = createSelector([selectPlanSources], sources =>
  buildPlan(sources, sources.today),
);

export const selectUnassignedLines = createSelector(
  [selectTodayLines, selectCustomersByLineId],
  (plan, customersByLineId) =>
    plan
      .filter(
        ({line, agentId, isScheduled}) =>
          !agentId && isScheduled && customersByLineId.has(line.id),
      )
      .map(({line}) => line),
);

export function selectHasOwnDay(state: RootState): boolean {
  const {staffId, businessDate} = state.sync;
  return (
    selectTodayLines(state).some(({agentId}) => agentId === staffId) ||
    selectDaySessions(state).some(
      ({date, status}) => date === businessDate || status !== 'approved',
    )
  );
}

/** Selects which steps are done, or null once all are or the business has recorded an entry. */
export const selectFirstSteps = createSelector(
  [selectTodayLines, selectLoanAccountsById, selectStaff],
  (lines, loansById, staff): Record<FirstStep, boolean> | null => {
    const loans = [...loansById.values()];
    const hasAssignment = lines.some(({agentId}) => agentId);
    const steps = {
      line: lines.length > 0,
      customer: loans.some(loan => !loan.deletedAt),
      agent:
        hasAssignment ||
        staff.some(({active, role}) => active && role !== 'owner'),
      assignment: hasAssignment,
    };
    const hasEntries = loans.some(loan => loan.recentEntries.length > 0);
    return hasEntries || FIRST_STEPS.every(step => steps[step]) ? null : steps;
  },
);
