import {calculateLoanBalance, sumBy} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {customerRepository, entryRepository} from '../../db/repositories';
import {entries, type LoanAccountRow} from '../../db/schema';
import {ApiError} from '../../errors';
import {listCustomerLoans} from '../loanAccounts/queries';
import {resolveRange} from './filter';
import {listLoanAdjustments} from './loanQueries';
import type {
  LoanStatement,
  OpenRange,
  Statement,
  StatementFilter,
  StatementRow,
} from './schemas';

const listLoanEntries = entryRepository.prepareLookup(entries.loanAccountId);

/** Lists every change of the loan's balance, oldest first, from the total payable onwards. */
function listLedgerRows(
  context: StaffContext,
  loan: LoanAccountRow,
): StatementRow[] {
  const payments = listLoanEntries(context, loan.id)
    .filter(({kind}) => kind !== 'skip')
    .map(entry => ({
      ...entry,
      kind: 'payment' as const,
      isVoided: entry.voidedAt !== null,
      reason: entry.voidReason,
    }));
  const adjustments = listLoanAdjustments(context, loan.id).map(adjustment => ({
    ...adjustment,
    recordedAt: adjustment.updatedAt,
    isVoided: false,
  }));
  const records = [...payments, ...adjustments].sort(
    (first, second) =>
      first.date.localeCompare(second.date) ||
      first.recordedAt.localeCompare(second.recordedAt),
  );
  // A payment can be dated before the loan's start or its arrival on the server. Rows stay in date order.
  const getEarlierDate = (date: string, otherDate = date): string =>
    otherDate < date ? otherDate : date;
  const openingDate = getEarlierDate(loan.createdDate, records[0]?.date);
  const createOpeningRow = (
    kind: StatementRow['kind'],
    date: string,
    amount: number | null,
  ) => ({
    id: `${loan.id}_${kind}`,
    kind,
    date,
    amount,
    isVoided: false,
  });

  let balance = loan.totalPayable;
  return [
    createOpeningRow(
      'loan_start',
      getEarlierDate(loan.startDate, openingDate),
      null,
    ),
    ...(loan.openingPaidAmount > 0
      ? [createOpeningRow('opening_paid', openingDate, loan.openingPaidAmount)]
      : []),
    ...records,
  ].map(row => {
    balance -= row.isVoided ? 0 : (row.amount ?? 0);
    return {...row, balance};
  });
}

/** Returns null for a loan that starts after `to`. */
function buildLoanStatement(
  context: StaffContext,
  loan: LoanAccountRow,
  {from, to}: Required<OpenRange>,
): LoanStatement | null {
  const ledgerRows = listLedgerRows(context, loan).filter(
    ({date}) => date <= to,
  );
  const lastRow = ledgerRows.at(-1);
  if (!lastRow) {
    return null;
  }
  const rows = ledgerRows.filter(({date}) => date >= from);
  const previousRow = ledgerRows.findLast(({date}) => date < from);
  if (previousRow) {
    rows.unshift({
      id: previousRow.id,
      kind: 'brought_forward',
      date: from,
      amount: null,
      isVoided: false,
      balance: previousRow.balance,
    });
  }
  const paidAmount = loan.totalPayable - lastRow.balance;
  const adjustedAmount = sumBy(
    ledgerRows.filter(({kind}) => kind === 'discount' || kind === 'write_off'),
    row => row.amount ?? 0,
  );
  return {
    ...loan,
    ...calculateLoanBalance({...loan, paidAmount}),
    repaidAmount: paidAmount - adjustedAmount,
    adjustedAmount,
    rows,
  };
}

/** Lists the newest loan first. A deleted loan is included only when `loanAccountId` names it. */
export function readStatement(
  context: StaffContext,
  filter: StatementFilter,
): Statement {
  const {customerId, loanAccountId} = filter;
  const range = resolveRange(filter);
  const {name, phone, address} = customerRepository.getById(
    context,
    customerId,
  );
  const loans = listCustomerLoans(context, customerId)
    .filter(loan =>
      loanAccountId ? loan.id === loanAccountId : !loan.deletedAt,
    )
    .sort((first, second) => second.startDate.localeCompare(first.startDate));
  if (loanAccountId && loans.length === 0) {
    throw new ApiError(
      'unknown_loan_account',
      `Customer ${customerId} has no loan account ${loanAccountId}.`,
    );
  }
  return {
    customerName: name,
    phone,
    address,
    date: filter.to ?? context.today,
    loans: loans.flatMap(
      loan => buildLoanStatement(context, loan, range) ?? [],
    ),
  };
}
