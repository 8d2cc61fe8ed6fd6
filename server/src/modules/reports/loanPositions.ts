import {
  addDays,
  buildScheduleSlice,
  calculateArrears,
  calculateLoanBalance,
  getBusinessDate,
  listTargetAmounts,
  splitIntoChunks,
  sumAmounts,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {createLineHistoryGetter} from './lineHistory';
import {
  type DatedAmount,
  listLoanRecords,
  listRangeLoanIds,
  type LoanRecords,
} from './loanQueries';
import type {OverdueAccount, ReportFilter} from './schemas';
import {iterateInTimeSlices} from './timeSlicing';

const LOAN_BATCH_SIZE = 200;

type LoanReplay = {
  targets: DatedAmount[];
  /** At the end of the range. Null for a loan that had been deleted by then. */
  balance: Pick<
    OverdueAccount,
    'outstanding' | 'overdueAmount' | 'daysPastDue'
  > | null;
};

/** A loan's part of a report. */
type LoanPosition = {
  lineId: string;
  targets: (DatedAmount & {agentId: string | null})[];
  /** Null if the loan is deleted, or on another agent's line, at the end of the range. */
  account: OverdueAccount | null;
};

/** Works back from the loan's current `paidAmount`, so it reads no entry from before the range. */
function replayLoan(
  context: StaffContext,
  {loan, payments, adjustments}: LoanRecords,
  {from, to}: ReportFilter,
): LoanReplay {
  const reductions = [...payments, ...adjustments];
  const initialPaidAmount = loan.paidAmount - sumAmounts(reductions);
  const paidAmount =
    loan.paidAmount - sumAmounts(reductions.filter(({date}) => date > to));
  const {dues, settledAmount} = buildScheduleSlice(
    loan,
    context.business.holidayDates,
    {minPaidAmount: initialPaidAmount, maxPaidAmount: paidAmount, lastDate: to},
  );
  const deletedDate =
    loan.deletedAt && getBusinessDate(Date.parse(loan.deletedAt));
  const isDeletedBy = (date: string): boolean =>
    deletedDate !== null && deletedDate <= date;
  const isOnRoute = (date: string): boolean =>
    date >= loan.createdDate &&
    (!isDeletedBy(date) || payments.some(payment => payment.date === date));

  // Unlike a payment, an adjustment lowers the target of its own date.
  const targetReductions = [
    ...payments,
    ...adjustments.map(({date, amount}) => ({date: addDays(date, -1), amount})),
  ].sort((first, second) => first.date.localeCompare(second.date));
  const targets = listTargetAmounts(
    dues,
    initialPaidAmount - settledAmount,
    targetReductions,
  )
    .filter(
      ({dueDate, amount}) =>
        amount > 0 && dueDate >= from && dueDate <= to && isOnRoute(dueDate),
    )
    .map(({dueDate, amount}) => ({date: dueDate, amount}));
  if (isDeletedBy(to)) {
    return {targets, balance: null};
  }
  const {outstanding} = calculateLoanBalance({
    totalPayable: loan.totalPayable,
    paidAmount,
  });
  return {
    targets,
    balance: {
      outstanding,
      ...calculateArrears(dues, paidAmount - settledAmount, to),
    },
  };
}

/** A loan counts on the line that its customer is on now. */
export async function* iterateLoanPositions(
  context: StaffContext,
  filter: ReportFilter,
): AsyncGenerator<LoanPosition> {
  const getLineHistory = createLineHistoryGetter(context, filter.from);
  const isFilteredAgent = (agentId: string | null): boolean =>
    !filter.agentId || agentId === filter.agentId;

  function buildPosition(records: LoanRecords): LoanPosition {
    const {id, accountNumber, instalmentAmount, customerName, phone, lineId} =
      records.loan;
    const line = getLineHistory(lineId);
    const {targets, balance} = replayLoan(context, records, filter);
    return {
      lineId,
      targets: targets
        .map(({date, amount}) => ({
          date,
          amount,
          agentId: line.findAgentId(date),
        }))
        .filter(({agentId}) => isFilteredAgent(agentId)),
      account:
        balance && isFilteredAgent(line.findResponsibleAgentId(filter.to))
          ? {
              id,
              accountNumber,
              instalmentAmount,
              customerName,
              phone,
              lineId,
              lineName: line.name,
              ...balance,
            }
          : null,
    };
  }

  const batches = splitIntoChunks(
    listRangeLoanIds(context, filter),
    LOAN_BATCH_SIZE,
  );
  for await (const ids of iterateInTimeSlices(batches)) {
    yield* listLoanRecords(context, ids, filter).map(buildPosition);
  }
}
