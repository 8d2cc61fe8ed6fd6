import {calculateLoanBalance, groupBy, sumBy} from '@dinavaravu/domain';
import type {ImportPlan, NewLoan} from './planImport';
import type {FileLoan} from './readLoans';
import type {ImportPreview, ImportResult, RowError} from './schemas';
import type {LoanTable} from './tables';

type Totals = Pick<
  ImportResult,
  'customerCount' | 'loanAccountCount' | 'totalOutstanding'
>;

function getOutstanding({totalPayable, openingPaidAmount}: FileLoan): number {
  return calculateLoanBalance({totalPayable, paidAmount: openingPaidAmount})
    .outstanding;
}

function sumOutstanding(loans: FileLoan[]): number {
  return sumBy(loans, getOutstanding);
}

function calculateTotals(loans: NewLoan[]): Totals {
  return {
    customerCount: new Set(loans.map(loan => loan.customerId)).size,
    loanAccountCount: loans.length,
    totalOutstanding: sumOutstanding(loans),
  };
}

export function summarizePlan(
  id: string,
  {newLoans, existingLoans}: ImportPlan,
): ImportResult {
  return {
    id,
    lineCount: new Set(newLoans.map(loan => loan.lineId)).size,
    ...calculateTotals(newLoans),
    existingLoanCount: existingLoans.length,
    existingOutstanding: sumOutstanding(existingLoans),
  };
}

export function summarizeLines(loans: NewLoan[]): ImportPreview['lines'] {
  return [...groupBy(loans, loan => loan.lineId).values()].map(lineLoans => ({
    name: lineLoans[0]?.lineName ?? '',
    ...calculateTotals(lineLoans),
  }));
}

/** Returns the first, the middle and the last loan. */
export function pickSampleRows(loans: NewLoan[]): ImportPreview['sampleRows'] {
  const indexes = [0, Math.floor(loans.length / 2), loans.length - 1];
  return loans
    .filter((_, index) => indexes.includes(index))
    .map(loan => ({...loan, outstanding: getOutstanding(loan)}));
}

export function summarizeTables(
  tables: LoanTable[],
): Pick<ImportPreview, 'columns' | 'incompleteTables'> {
  const columnsByKey = groupBy(
    tables.flatMap(table => table.columns),
    column => column.key,
  );
  return {
    columns: [...columnsByKey.values()].flatMap(
      columns =>
        columns.find(column => column.field !== 'unused') ??
        columns.slice(0, 1),
    ),
    incompleteTables: tables
      .filter(table => table.missingFields.length > 0)
      .map(({sheetName, rows, missingFields}) => ({
        sheetName,
        rowCount: rows.length,
        missingFields,
      })),
  };
}

export function sortRowErrors(
  rowErrors: RowError[],
  tables: LoanTable[],
): RowError[] {
  const sheetNames = [...new Set(tables.map(table => table.sheetName))];
  return rowErrors.toSorted(
    (first, second) =>
      sheetNames.indexOf(first.sheetName) -
        sheetNames.indexOf(second.sheetName) || first.row - second.row,
  );
}
