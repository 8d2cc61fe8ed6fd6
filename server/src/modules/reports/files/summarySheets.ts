import {calculateCollectedPercent, getOverdueAge} from '@dinavaravu/domain';
import {
  type Column,
  defineAmountColumn,
  defineCountColumn,
  defineDateColumn,
  defineTextColumn,
  type Sheet,
} from '../formats/sheet';
import {listOverdueAccounts} from '../overdue';
import type {
  CollectionFigures,
  OverdueAccount,
  ReportFilter,
  ReportSummary,
} from '../schemas';
import {readReportSummary} from '../summary';
import type {FileContext, Labels} from './fileContext';
import {formatCaption, formatPeriod} from './text';

function listCollectionColumns({columns}: Labels): Column<CollectionFigures>[] {
  return [
    defineAmountColumn(columns.due, row => row.targetAmount),
    defineAmountColumn(columns.collected, row => row.collectedAmount),
    defineCountColumn(columns.collectedPercent, calculateCollectedPercent, {
      hasTotal: false,
    }),
    defineAmountColumn(columns.cash, row => row.cashCollected),
    defineAmountColumn(columns.upi, row => row.upiCollected),
    defineCountColumn(columns.visits, row => row.visitedCount),
    defineCountColumn(columns.skips, row => row.skippedCount),
  ];
}

export function listCashColumns({
  columns,
  domain,
}: Labels): Column<
  Pick<CollectionFigures, 'expenseTotal' | 'cashIn' | 'cashOut'>
>[] {
  return [
    defineAmountColumn(columns.expenses, row => row.expenseTotal),
    defineAmountColumn(domain.cashMovementKind.cash_in, row => row.cashIn),
    defineAmountColumn(domain.cashMovementKind.cash_out, row => row.cashOut),
  ];
}

export async function createCollectionsSheet(
  context: FileContext,
  filter: ReportFilter,
): Promise<Sheet<ReportSummary['days'][number]>> {
  const {labels} = context;
  const {days} = await readReportSummary(context, filter);
  return {
    name: labels.titles.collections,
    rows: days,
    columns: [
      defineDateColumn(labels.columns.date, row => row.date),
      ...listCollectionColumns(labels),
      ...listCashColumns(labels),
    ],
  };
}

export async function createLinesSheet(
  context: FileContext,
  filter: ReportFilter,
): Promise<Sheet<ReportSummary['lines'][number]>> {
  const {labels} = context;
  const {columns} = labels;
  const {lines} = await readReportSummary(context, filter);
  return {
    name: labels.titles.lines,
    rows: lines,
    columns: [
      defineTextColumn(columns.line, row => row.name ?? labels.status.failed),
      ...listCollectionColumns(labels),
      defineAmountColumn(columns.outstanding, row => row.outstanding),
      defineAmountColumn(columns.overdue, row => row.overdueAmount),
      defineCountColumn(labels.titles.overdue, row => row.overdueCount),
    ],
  };
}

export async function createAgentsSheet(
  context: FileContext,
  filter: ReportFilter,
): Promise<Sheet<ReportSummary['agents'][number]>> {
  const {labels} = context;
  const {columns} = labels;
  const {agents} = await readReportSummary(context, filter);
  return {
    name: labels.titles.agents,
    rows: agents,
    columns: [
      defineTextColumn(columns.agent, row => row.name),
      defineCountColumn(columns.daysWorked, row => row.dayCount),
      ...listCollectionColumns(labels),
      ...listCashColumns(labels),
      defineAmountColumn(columns.short, row => row.shortAmount),
      defineAmountColumn(columns.excess, row => row.excessAmount),
      defineAmountColumn(
        columns.variance,
        row => row.excessAmount - row.shortAmount,
      ),
    ],
  };
}

export async function createOverdueSheet(
  context: FileContext,
  filter: ReportFilter,
): Promise<Sheet<OverdueAccount>> {
  const {labels} = context;
  const {columns} = labels;
  return {
    name: labels.titles.overdue,
    caption: formatCaption(
      context,
      filter,
      formatPeriod(labels, {to: filter.to}),
    ),
    rows: await listOverdueAccounts(context, filter),
    columns: [
      defineTextColumn(columns.customer, row => row.customerName, 30),
      defineTextColumn(columns.phone, row => row.phone, 16),
      defineTextColumn(columns.line, row => row.lineName),
      defineTextColumn(columns.accountNumber, row => row.accountNumber, 14),
      defineTextColumn(
        columns.age,
        row => labels.overdueAge[getOverdueAge(row.daysPastDue)],
      ),
      defineCountColumn(columns.daysPastDue, row => row.daysPastDue, {
        hasTotal: false,
      }),
      defineAmountColumn(columns.instalment, row => row.instalmentAmount, {
        hasTotal: false,
      }),
      defineAmountColumn(columns.overdue, row => row.overdueAmount),
      defineAmountColumn(columns.outstanding, row => row.outstanding),
    ],
  };
}
