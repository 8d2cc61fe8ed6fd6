import {
  buildDaySessionId,
  calculateLoanBalance,
  getWeekday,
  toPaise,
} from '@dinavaravu/domain';
import {loanAccountRepository} from '../../src/db/repositories';
import {listAgentLines} from '../../src/modules/assignments/queries';
import {openDaySession} from '../../src/modules/daySessions/service';
import {planCashRecords} from './cashRecords';
import {planClose} from './closes';
import type {DemoLines} from './loanBook';
import type {DemoEvent} from './timeline';
import type {Demo, DemoLoan, Shift} from './types';
import {recordVisit, type VisitScenario} from './visits';

type RoutePlan = {
  visitedShare: number;
  scenariosByIndex: Record<number, VisitScenario>;
};

function planRoute({demo, collector, workingDaysAgo}: Shift): RoutePlan {
  const {random, staff} = demo;
  if (workingDaysAgo > 0) {
    const hasVoid = random.getBoolean(0.08);
    return {
      visitedShare: 1,
      scenariosByIndex: hasVoid ? {[random.getInteger(0, 20)]: 'void'} : {},
    };
  }
  if (collector === staff.anbu) {
    return {
      visitedShare: 0.7,
      scenariosByIndex: {
        4: 'upi',
        9: 'duplicate_upi_reference',
        14: 'no_location',
        15: 'no_location',
        22: 'far_from_customer',
      },
    };
  }
  if (collector === staff.karthik) {
    return {
      visitedShare: 0.5,
      scenariosByIndex: {3: 'upi', 8: 'duplicate_proof', 16: 'mock_location'},
    };
  }
  return {
    visitedShare: 1,
    scenariosByIndex: {0: 'no_location', 1: 'upi', 3: 'void'},
  };
}

/** A loan is visited on its due dates and, after the last one, once a week. */
function isVisitDate({schedule}: DemoLoan, date: string): boolean {
  const lastDue = schedule.at(-1);
  return lastDue && lastDue.dueDate < date
    ? getWeekday(lastDue.dueDate) === getWeekday(date)
    : schedule.some(due => due.dueDate === date);
}

function planVisits(shift: Shift, loans: DemoLoan[]): DemoEvent[] {
  const {demo, collector, date} = shift;
  const {visitedShare, scenariosByIndex} = planRoute(shift);
  const dueLoans = loans.filter(
    loan =>
      isVisitDate(loan, date) &&
      calculateLoanBalance(loanAccountRepository.getById(collector, loan.id))
        .status === 'active',
  );
  const visitCount = Math.round(dueLoans.length * visitedShare);
  return dueLoans.slice(0, visitCount).map((loan, index) => {
    const routeFraction =
      (index + demo.random.getInteger(0, 70) / 100) / visitCount;
    return {
      progress: 0.05 + 0.9 * routeFraction,
      actor: collector,
      runAction: context =>
        recordVisit(shift, context, loan, scenariosByIndex[index]),
    };
  });
}

function planOpening({demo, collector, daySessionId, date}: Shift): DemoEvent {
  const openingCash = toPaise(demo.random.pickItem([500, 1000, 1000, 2000]));
  return {
    progress: demo.random.getInteger(5, 40) / 1000,
    actor: collector,
    runAction: context =>
      openDaySession(context, daySessionId, {
        date,
        openingCash,
        openedAt: context.now,
      }),
  };
}

/** Plans the day of each staff member who has a line on `date`. */
export function planShifts(
  demo: Demo,
  lines: DemoLines,
  date: string,
  workingDaysAgo: number,
): DemoEvent[] {
  // The test agent's day is left for the developer to open.
  const collectors = Object.values(demo.staff).filter(
    member => workingDaysAgo > 0 || member !== demo.staff.murugan,
  );
  return collectors.flatMap(collector => {
    const lineIds = listAgentLines(collector, collector.staff.id, [date]).map(
      line => line.id,
    );
    const loans = Object.values(lines)
      .filter(line => lineIds.includes(line.id))
      .flatMap(line => line.loans);
    if (loans.length === 0) {
      return [];
    }
    const daySessionId = buildDaySessionId(collector.staff.id, date);
    const shift = {
      demo,
      collector,
      date,
      daySessionId,
      workingDaysAgo,
      hasReceipts: false,
    };
    return [
      planOpening(shift),
      ...planVisits(shift, loans),
      ...planCashRecords(shift),
      ...planClose(shift),
    ];
  });
}
