import type {FileResponse} from '../../../http/defineRoute';
import {
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type Sheet,
} from '../formats/sheet';
import {writeWorkbook} from '../formats/workbook';
import type {
  LoanStatement,
  OpenRange,
  Statement,
  StatementRow,
} from '../schemas';
import {type FileContext, translateReason} from './fileContext';
import {
  describeStatementRow,
  formatDate,
  formatPeriod,
  joinParts,
} from './text';

export function writeStatementWorkbook(
  {business, labels}: FileContext,
  {customerName, date, loans}: Statement,
  {from}: OpenRange,
): Promise<FileResponse> {
  const {columns} = labels;
  const sheet: Sheet<StatementRow & {loan: LoanStatement}> = {
    name: labels.titles.statement,
    caption: joinParts(
      business.name,
      customerName,
      formatPeriod(labels, {from, to: date}),
    ),
    totalLabel: labels.total,
    rows: loans.flatMap(loan => loan.rows.map(row => ({...row, loan}))),
    columns: [
      defineDateColumn(columns.date, row => row.date),
      defineTextColumn(
        labels.loan,
        ({loan}) => loan.accountNumber ?? formatDate(loan.startDate),
        14,
      ),
      defineTextColumn(
        columns.details,
        row => describeStatementRow(labels, row),
        28,
      ),
      defineTextColumn(columns.receiptNo, row => row.receiptNo),
      defineAmountColumn(columns.credit, row =>
        row.isVoided ? null : row.amount,
      ),
      defineAmountColumn(columns.balance, row => row.balance, {
        hasTotal: false,
      }),
      defineAmountColumn(columns.voidedAmount, row =>
        row.isVoided ? row.amount : null,
      ),
      defineTextColumn(
        columns.reason,
        row => translateReason(labels, row.reason),
        40,
      ),
    ],
  };
  return writeWorkbook([sheet]);
}
