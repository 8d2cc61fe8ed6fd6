import {type DayTotals, formatPaise, REPORT_LIMITS} from '@dinavaravu/domain';
import {staffRepository} from '../../../db/repositories';
import type {FileResponse} from '../../../http/defineRoute';
import {loadDayClose} from '../../daySessions/dayClose';
import {type CurrentClose, describeCurrentClose} from '../currentClose';
import {
  assertRecordLimit,
  calculateRecordTotals,
  listDayBookRecords,
} from '../dayBook';
import {listFilterNames} from '../filter';
import {
  COLORS,
  drawFigures,
  drawHeading,
  writePdf,
} from '../formats/pdfDocument';
import {
  startTable,
  type TableCell,
  type TableColumn,
} from '../formats/pdfTable';
import type {DayBookRecord, ReportFilter} from '../schemas';
import {listSessions} from '../sessionQueries';
import {iterateInTimeSlices} from '../timeSlicing';
import {type FileContext, type Labels, translateReason} from './fileContext';
import {
  createLetterhead,
  describeDayBookRecord,
  formatDate,
  formatPeriod,
  formatTime,
  joinParts,
} from './text';

/** One agent's day. */
type Section = {heading: TableCell; records: DayBookRecord[]};

function listColumns({columns}: Labels): TableColumn[] {
  return [
    {title: columns.time, width: 42},
    {title: columns.details, width: 185},
    {title: columns.cash, width: 76, align: 'right'},
    {title: columns.upi, width: 72, align: 'right'},
    {title: columns.expenses, width: 64, align: 'right'},
    {title: columns.cashMovements, width: 76, align: 'right'},
  ];
}

function describeClose(
  {columns}: Labels,
  {openingCash, expectedCash, countedCash, variance}: CurrentClose,
): string {
  return joinParts(
    `${columns.openingCash} ${formatPaise(openingCash)}`,
    `${columns.expectedCash} ${formatPaise(expectedCash)}`,
    countedCash !== null &&
      `${columns.countedCash} ${formatPaise(countedCash)}`,
    variance !== null && `${columns.variance} ${formatPaise(variance)}`,
  );
}

async function listSections(
  context: FileContext,
  filter: ReportFilter,
): Promise<Section[]> {
  const {labels} = context;
  const sections: Section[] = [];
  for await (const session of iterateInTimeSlices(
    listSessions(context, filter),
  )) {
    const records = listDayBookRecords(context, session, filter.lineId);
    if (records.length > 0) {
      const close = describeCurrentClose(
        context,
        loadDayClose(context, session),
      );
      const agentName = staffRepository.getById(context, session.agentId).name;
      const text = joinParts(
        formatDate(session.date),
        agentName,
        labels.domain.dayStatus[close.status],
      );
      // A close covers all of the agent's lines, so it does not reconcile with one line's entries.
      const detail = filter.lineId ? undefined : describeClose(labels, close);
      sections.push({heading: {text, detail}, records});
    }
  }
  return sections;
}

function listAmounts({
  cashCollected,
  expectedUpi,
  expenseTotal,
  cashIn,
  cashOut,
}: DayTotals): number[] {
  return [cashCollected, expectedUpi, expenseTotal, cashIn - cashOut];
}

function listRecordCells(labels: Labels, record: DayBookRecord): TableCell[] {
  const {customerName, isVoided, recordedAt} = record;
  const description = describeDayBookRecord(labels, record);
  const color = isVoided ? COLORS.danger : undefined;
  return [
    {
      text: recordedAt ? formatTime(recordedAt) : '',
      color: COLORS.textSecondary,
    },
    {
      text: joinParts(
        isVoided && labels.status.voided,
        customerName ?? description,
      ),
      detail: joinParts(
        record.isFailed && labels.status.failed,
        translateReason(labels, record.voidReason),
        customerName && description,
        record.receiptNo,
        record.upiRef,
        record.note,
      ),
      color,
    },
    ...listAmounts(calculateRecordTotals([{...record, isVoided: false}])).map(
      amount => ({
        text: amount === 0 ? '' : formatPaise(amount),
        isStruckThrough: isVoided,
        color,
      }),
    ),
  ];
}

function listTotalCells(
  label: string,
  totals: DayTotals,
): (TableCell | string)[] {
  return [
    {text: label, columnSpan: 2},
    ...listAmounts(totals).map(formatPaise),
  ];
}

export async function writeDayBookPdf(
  context: FileContext,
  filter: ReportFilter,
): Promise<FileResponse> {
  await assertRecordLimit(
    context,
    filter,
    REPORT_LIMITS.pdfRecordCount,
    'pdf_too_large',
  );
  const {labels} = context;
  const columns = listColumns(labels);
  const sections = await listSections(context, filter);
  const totals = calculateRecordTotals(
    sections.flatMap(({records}) => records),
  );
  const filterNames = joinParts(...listFilterNames(context, filter));

  return writePdf(
    createLetterhead(
      context,
      labels.titles.dayBook,
      formatPeriod(labels, filter),
    ),
    async pdf => {
      if (filterNames) {
        drawHeading(pdf, filterNames);
      }
      drawFigures(pdf, [
        [labels.columns.expenses, formatPaise(totals.expenseTotal)],
        [labels.columns.cash, formatPaise(totals.cashCollected)],
        [labels.columns.upi, formatPaise(totals.expectedUpi)],
        [
          labels.columns.collected,
          formatPaise(totals.cashCollected + totals.expectedUpi),
        ],
      ]);
      const drawRow = startTable(pdf, columns);
      for (const {heading, records} of sections) {
        drawRow([{...heading, columnSpan: columns.length}], {
          isBold: true,
          fillColor: COLORS.background,
          reservedHeight: 40,
        });
        for await (const record of iterateInTimeSlices(records)) {
          drawRow(listRecordCells(labels, record));
        }
        drawRow(
          listTotalCells(labels.dayTotal, calculateRecordTotals(records)),
          {isBold: true},
        );
      }
      if (sections.length === 0) {
        drawRow([{text: labels.noRecords, columnSpan: columns.length}]);
      }
      drawRow(listTotalCells(labels.total, totals), {
        isBold: true,
        fillColor: COLORS.brandTint,
      });
    },
  );
}
