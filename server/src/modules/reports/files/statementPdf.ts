import {formatPaise, sumBy} from '@dinavaravu/domain';
import type {FileResponse} from '../../../http/defineRoute';
import {
  breakPageIfNeeded,
  COLORS,
  drawFigures,
  drawHeading,
  type Pdf,
  writePdf,
} from '../formats/pdfDocument';
import {startTable} from '../formats/pdfTable';
import type {LoanStatement, OpenRange, Statement} from '../schemas';
import {iterateInTimeSlices} from '../timeSlicing';
import {type FileContext, type Labels, translateReason} from './fileContext';
import {
  createLetterhead,
  describeSchedule,
  describeStatementRow,
  formatDate,
  formatPeriod,
  joinParts,
} from './text';

/** The heading, the figures, the column titles and one row, in points. */
const MIN_LOAN_HEIGHT = 170;

async function drawLoan(
  pdf: Pdf,
  labels: Labels,
  loan: LoanStatement,
): Promise<void> {
  const {columns} = labels;
  breakPageIfNeeded(pdf, MIN_LOAN_HEIGHT);
  drawHeading(
    pdf,
    `${labels.loan} ${loan.accountNumber ?? ''}`,
    joinParts(
      `${columns.instalment} ${formatPaise(loan.instalmentAmount)}`,
      describeSchedule(labels, loan),
      `${columns.startDate} ${formatDate(loan.startDate)}`,
    ),
  );
  const figures: [string, string][] = [
    [columns.totalPayable, formatPaise(loan.totalPayable)],
    [columns.paid, formatPaise(loan.repaidAmount)],
  ];
  if (loan.adjustedAmount > 0) {
    figures.push([columns.adjusted, formatPaise(loan.adjustedAmount)]);
  }
  drawFigures(pdf, [
    ...figures,
    [columns.outstanding, formatPaise(loan.outstanding)],
  ]);
  const drawRow = startTable(pdf, [
    {title: columns.date, width: 66},
    {title: columns.details, width: 174},
    {title: columns.receiptNo, width: 105},
    {title: columns.credit, width: 85, align: 'right'},
    {title: columns.balance, width: 85, align: 'right'},
  ]);
  for await (const row of iterateInTimeSlices(loan.rows)) {
    const color = row.isVoided ? COLORS.danger : undefined;
    drawRow([
      formatDate(row.date),
      {
        text: describeStatementRow(labels, row),
        detail: joinParts(translateReason(labels, row.reason)),
        color,
      },
      {text: row.receiptNo ?? '', color: COLORS.textSecondary},
      {
        text: row.amount === null ? '' : formatPaise(row.amount),
        isStruckThrough: row.isVoided,
        color,
      },
      formatPaise(row.balance),
    ]);
  }
  drawRow(
    [{text: columns.outstanding, columnSpan: 4}, formatPaise(loan.outstanding)],
    {isBold: true, fillColor: COLORS.brandTint},
  );
  pdf.y += 20;
}

export function writeStatementPdf(
  context: FileContext,
  statement: Statement,
  {from}: OpenRange,
): Promise<FileResponse> {
  const {labels} = context;
  const {customerName, phone, address, date, loans} = statement;
  const outstanding = formatPaise(sumBy(loans, loan => loan.outstanding));
  const period = formatPeriod(labels, {from, to: date});
  return writePdf(
    createLetterhead(context, labels.titles.statement, period),
    async pdf => {
      drawHeading(
        pdf,
        customerName,
        joinParts(
          phone,
          address,
          loans.length > 1 && `${labels.columns.outstanding} ${outstanding}`,
        ),
      );
      if (loans.length === 0) {
        drawHeading(pdf, labels.noLoans);
      }
      for (const loan of loans) {
        await drawLoan(pdf, labels, loan);
      }
    },
  );
}
