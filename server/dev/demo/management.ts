import {
  calculateLoanBalance,
  buildDaySessionId,
  getNextOpenDate,
  toPaise,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../src/context';
import {loanAccountRepository} from '../../src/db/repositories';
import {putAdjustment} from '../../src/modules/adjustments/service';
import {putAssignments} from '../../src/modules/assignments/service';
import {listSessionEntries} from '../../src/modules/daySessions/records';
import {patchLine} from '../../src/modules/lines/service';
import {putLoanAccount} from '../../src/modules/loanAccounts/service';
import {patchStaff} from '../../src/modules/staff/service';
import {voidEntry} from '../../src/modules/voids/service';
import type {DemoLines} from './loanBook';
import {getItem} from './random';
import type {DemoEvent} from './timeline';
import type {Demo, DemoLoan} from './types';

type OwnerCommand = (
  context: StaffContext,
  demo: Demo,
  lines: DemoLines,
) => void;

const FIRST_ACCOUNT_NUMBER = 1001;
const DEACTIVATION_WORKING_DAYS_AGO = 8;

function getOutstanding(context: StaffContext, loan: DemoLoan): number {
  const account = loanAccountRepository.findById(context, loan.id);
  return account ? calculateLoanBalance(account).outstanding : 0;
}

const grantDiscount: OwnerCommand = (context, {random}, {market}) => {
  const amount = toPaise(300);
  const loan = random.pickItem(
    market.loans.filter(
      candidate =>
        candidate.skipProbability < 0.1 &&
        getOutstanding(context, candidate) > amount,
    ),
  );
  putAdjustment(context, random.createUuid(), {
    loanAccountId: loan.id,
    kind: 'discount',
    amount,
    reason: 'Festival discount for paying on time',
  });
};

const writeOffLoan: OwnerCommand = (context, {random}, {sellur}) => {
  const loansByRisk = sellur.loans
    .filter(candidate => getOutstanding(context, candidate) > 0)
    .sort((first, second) => second.skipProbability - first.skipProbability);
  const loan = getItem(loansByRisk, 0);
  putAdjustment(context, random.createUuid(), {
    loanAccountId: loan.id,
    kind: 'write_off',
    amount: getOutstanding(context, loan),
    reason: 'Left Madurai and cannot be reached',
  });
};

const deactivateAgent: OwnerCommand = (context, {staff}, {busStand}) => {
  patchLine(context, busStand.id, {defaultAgentId: null});
  patchStaff(context, staff.formerAgent.staff.id, {active: false});
};

const voidApprovedEntry: OwnerCommand = (context, {random, staff}) => {
  const entries = listSessionEntries(
    context,
    buildDaySessionId(staff.priya.staff.id, context.today),
  );
  const entry = random.pickItem(
    entries.filter(({method, voidedAt}) => method === 'cash' && !voidedAt),
  );
  voidEntry(context, entry.id, {
    voidReason: 'Entered for the wrong customer',
    voidedAt: context.now,
  });
};

const COMMANDS_BY_WORKING_DAYS_AGO: Record<number, OwnerCommand> = {
  3: voidApprovedEntry,
  5: grantDiscount,
  6: writeOffLoan,
  [DEACTIVATION_WORKING_DAYS_AGO]: deactivateAgent,
};

/** A loan is stored on its start date, or on the setup date if it was already running. */
export function planNewLoans(
  {staff, setupDate}: Demo,
  lines: DemoLines,
  date: string,
): DemoEvent[] {
  return Object.values(lines)
    .flatMap(line => line.loans)
    .sort((first, second) =>
      first.input.startDate.localeCompare(second.input.startDate),
    )
    .map((loan, index) => ({
      ...loan,
      accountNumber: String(FIRST_ACCOUNT_NUMBER + index),
    }))
    .filter(({input}) =>
      date === setupDate ? input.startDate <= date : input.startDate === date,
    )
    .map(({id, input, accountNumber}, index, newLoans) => ({
      progress: (index + 0.5) / newLoans.length,
      actor: staff.head,
      runAction: context =>
        putLoanAccount(context, id, {...input, accountNumber}),
    }));
}

/** Plans what the owner does after the closes of `date` have been reviewed. */
export function planOwnerCommands(
  demo: Demo,
  lines: DemoLines,
  date: string,
  workingDaysAgo: number,
): DemoEvent {
  const {owner, reliefAgent} = demo.staff;
  // Nothing is assigned on the previous working day, so the line is unassigned today.
  const isSubstituteAssigned =
    workingDaysAgo <= DEACTIVATION_WORKING_DAYS_AGO && workingDaysAgo !== 1;
  const substitute = workingDaysAgo % 2 === 0 ? reliefAgent : owner;
  return {
    progress: 1,
    actor: owner,
    runAction(context) {
      COMMANDS_BY_WORKING_DAYS_AGO[workingDaysAgo]?.(context, demo, lines);
      if (isSubstituteAssigned) {
        putAssignments(context, getNextOpenDate(date, demo.calendar), {
          assignments: [
            {lineId: lines.busStand.id, agentId: substitute.staff.id},
          ],
        });
      }
    },
  };
}
