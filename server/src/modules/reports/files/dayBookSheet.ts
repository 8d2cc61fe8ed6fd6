import {type DayTotals, REPORT_LIMITS} from '@dinavaravu/domain';
import {
  assertRecordLimit,
  calculateRecordTotals,
  listDayBookRecords,
} from '../dayBook';
import {
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type Sheet,
} from '../formats/sheet';
import type {DayBookRecord, ReportFilter} from '../schemas';
import {listSessions} from '../sessionQueries';
import {type FileContext, translateReason} from './fileContext';
import {describeDayBookRecord, joinParts} from './text';
import {iterateInTimeSlices} from '../timeSlicing';

type DayBookRow = {record: DayBookRecord; totals: DayTotals};

async function* iterateRows(
  context: FileContext,
  filter: ReportFilter,
): AsyncGenerator<DayBookRow> {
  for await (const session of iterateInTimeSlices(
    listSessions(context, filter),
  )) {
    for (const record of listDayBookRecords(context, session, filter.lineId)) {
      yield {record, totals: calculateRecordTotals([record])};
    }
  }
}

/** A voided amount has a column of its own, so that the sum of every other column is a true total. */
export async function createDayBookSheet(
  context: FileContext,
  filter: ReportFilter,
): Promise<Sheet<DayBookRow>> {
  await assertRecordLimit(
    context,
    filter,
    REPORT_LIMITS.workbookRecordCount,
    'report_too_large',
  );
  const {labels} = context;
  const {columns, domain, status} = labels;
  return {
    name: labels.titles.dayBook,
    rows: iterateRows(context, filter),
    columns: [
      defineDateColumn(columns.date, ({record}) => record.date),
      {
        title: columns.time,
        type: 'time',
        width: 10,
        getValue: ({record}) => record.recordedAt,
      },
      defineTextColumn(columns.agent, ({record}) => record.agentName),
      defineTextColumn(columns.line, ({record}) => record.lineName),
      defineTextColumn(columns.customer, ({record}) => record.customerName, 30),
      defineTextColumn(
        columns.accountNumber,
        ({record}) => record.accountNumber,
        14,
      ),
      defineTextColumn(
        columns.details,
        ({record}) => describeDayBookRecord(labels, record),
        32,
      ),
      defineAmountColumn(
        columns.cash,
        ({totals}) => totals.cashCollected || null,
      ),
      defineAmountColumn(columns.upi, ({totals}) => totals.expectedUpi || null),
      defineAmountColumn(
        columns.expenses,
        ({totals}) => totals.expenseTotal || null,
      ),
      defineAmountColumn(
        domain.cashMovementKind.cash_in,
        ({totals}) => totals.cashIn || null,
      ),
      defineAmountColumn(
        domain.cashMovementKind.cash_out,
        ({totals}) => totals.cashOut || null,
      ),
      defineAmountColumn(columns.voidedAmount, ({record}) =>
        record.isVoided ? record.amount : null,
      ),
      defineTextColumn(columns.status, ({record}) =>
        joinParts(
          record.isVoided && status.voided,
          record.isFailed && status.failed,
        ),
      ),
      defineTextColumn(columns.voidReason, ({record}) =>
        translateReason(labels, record.voidReason),
      ),
      defineTextColumn(columns.receiptNo, ({record}) => record.receiptNo),
      defineTextColumn(columns.upiRef, ({record}) => record.upiRef),
      defineTextColumn(columns.note, ({record}) => record.note, 40),
    ],
  };
}
