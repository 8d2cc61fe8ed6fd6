import {INDIA_OFFSET_MINUTES, type LoanTerms} from '@dinavaravu/domain';
import {listFilterNames} from '../filter';
import type {Letterhead} from '../formats/pdfDocument';
import type {DayBookRecord, ReportFilter, StatementRow} from '../schemas';
import type {FileContext, Labels} from './fileContext';

/** Joins the parts that are present into one line. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
}

/** `08/01/2027`, which reads the same in both languages. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** `14:05`, in India. */
export function formatTime(timestamp: string): string {
  return new Date(Date.parse(timestamp) + INDIA_OFFSET_MINUTES * 60_000)
    .toISOString()
    .slice(11, 16);
}

export function formatPeriod(
  labels: Labels,
  {from, to}: {from?: string; to: string},
): string {
  if (!from) {
    return labels.asOf.replace('{{date}}', formatDate(to));
  }
  return from === to
    ? formatDate(to)
    : `${formatDate(from)} – ${formatDate(to)}`;
}

/** Names the business, the dates and the line or agent that a sheet covers. */
export function formatCaption(
  context: FileContext,
  filter: ReportFilter,
  period = formatPeriod(context.labels, filter),
): string {
  return joinParts(
    context.business.name,
    period,
    ...listFilterNames(context, filter),
  );
}

export function createLetterhead(
  {business, labels, today}: FileContext,
  title: string,
  period: string,
): Letterhead {
  return {
    businessName: business.name,
    title,
    period,
    footer: labels.footer.replace('{{date}}', formatDate(today)),
    pageLabel: labels.page,
  };
}

export function describeSchedule(
  labels: Labels,
  {
    scheduleType,
    intervalDays,
  }: Pick<LoanTerms, 'scheduleType' | 'intervalDays'>,
): string {
  return scheduleType === 'instalment' && intervalDays
    ? labels.intervalDays.replace('{{count}}', String(intervalDays))
    : labels.domain.scheduleType[scheduleType];
}

/** `Full`, `Skipped · Shop closed`, `Expense · Fuel` or `Cash out · Handover` */
export function describeDayBookRecord(
  {domain, recordType}: Labels,
  record: DayBookRecord,
): string {
  const {type, entryKind, skipReason, category, kind, reason} = record;
  if (entryKind) {
    return joinParts(
      domain.entryKind[entryKind],
      skipReason && domain.skipReason[skipReason],
    );
  }
  if (kind) {
    return joinParts(
      domain.cashMovementKind[kind],
      reason && domain.cashMovementReason[reason],
    );
  }
  return joinParts(
    recordType[type],
    category && domain.expenseCategory[category],
  );
}

export function describeStatementRow(
  labels: Labels,
  {kind, method, isVoided}: StatementRow,
): string {
  return joinParts(
    isVoided ? labels.status.voided : labels.statementRow[kind],
    method && labels.domain.method[method],
  );
}
