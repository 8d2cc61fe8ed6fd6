import {
  LIMITS,
  type ScheduleType,
  validateLoanAmounts,
} from '@dinavaravu/domain';
import {
  parseAmount,
  parsePhone,
  parsePositiveAmount,
  parseSchedule,
  parseStartDate,
  parseText,
  type Schedule,
} from './cellParsers';
import type {RowReader} from './rowReader';

export type LoanValues = Schedule & {
  lineName: string;
  accountNumber: string | null;
  name: string;
  phone: string | null;
  address: string | null;
  startDate: string;
  principal: number;
  totalPayable: number;
  instalmentAmount: number;
  openingPaidAmount: number;
};

/** What the whole table says about each of its rows. */
export type TableSettings = {
  lineName: string | null;
  defaultScheduleType?: ScheduleType;
  isMonthFirst: boolean;
  /** True when the table states balances and no paid amounts. */
  isBalanceRequired: boolean;
};

function readPaidAmount(
  reader: RowReader,
  totalPayable: number,
  isBalanceRequired: boolean,
): number {
  const paidAmount = reader.getText('openingPaidAmount')
    ? reader.readRequired('openingPaidAmount', parseAmount)
    : null;
  // An empty paid cell means a new loan. An empty balance could also mean a settled one.
  if (!reader.getText('balance') && !isBalanceRequired) {
    return paidAmount ?? 0;
  }
  const balance = reader.readRequired('balance', parseAmount);
  if (balance > totalPayable) {
    throw reader.createError('balance', 'balance_above_total');
  }
  if (paidAmount !== null && paidAmount + balance !== totalPayable) {
    throw reader.createError('balance', 'paid_balance_mismatch');
  }
  return totalPayable - balance;
}

function readSchedule(
  reader: RowReader,
  defaultScheduleType?: ScheduleType,
): Schedule {
  return defaultScheduleType && !reader.getText('scheduleType')
    ? {scheduleType: defaultScheduleType, intervalDays: null}
    : reader.readRequired('scheduleType', parseSchedule);
}

/** Returns the loan in a row, or throws an `InvalidRowError`. */
export function parseLoan(
  reader: RowReader,
  settings: TableSettings,
): LoanValues {
  const {readRequired, readOptional} = reader;
  const terms = {
    lineName:
      settings.lineName ??
      readRequired('line', text => parseText(text, LIMITS.nameLength)),
    accountNumber: readOptional('accountNumber', text =>
      parseText(text, LIMITS.accountNumberLength),
    ),
    name: readRequired('name', text => parseText(text, LIMITS.nameLength)),
    phone: readOptional('phone', parsePhone),
    address: readOptional('address', text =>
      parseText(text, LIMITS.addressLength),
    ),
    ...readSchedule(reader, settings.defaultScheduleType),
    startDate: readRequired('startDate', text =>
      parseStartDate(text, settings.isMonthFirst),
    ),
    principal: readRequired('principal', parsePositiveAmount),
    totalPayable: readRequired('totalPayable', parsePositiveAmount),
    instalmentAmount: readRequired('instalmentAmount', parsePositiveAmount),
  };
  const openingPaidAmount = readPaidAmount(
    reader,
    terms.totalPayable,
    settings.isBalanceRequired,
  );
  const loan = {openingPaidAmount, ...terms};
  const [violation] = validateLoanAmounts(loan);
  if (violation) {
    throw reader.createError(violation.field, violation.code);
  }
  return loan;
}
