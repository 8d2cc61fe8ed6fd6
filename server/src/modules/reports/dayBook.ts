import {
  applyFailedItems,
  calculateDayTotals,
  type DayTotals,
  excludeVoided,
} from '@dinavaravu/domain';
import {staffRepository} from '../../db/repositories';
import type {DaySessionRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {ApiError, type ErrorCode} from '../../errors';
import type {Page, PageQuery} from '../../http/paging';
import {listCountedFailedItems, loadDayClose} from '../daySessions/dayClose';
import {
  listSessionCashMovements,
  listSessionExpenses,
} from '../daySessions/records';
import type {DayBookRecord, ReportFilter} from './schemas';
import {
  countSessionRecords,
  listNamedEntries,
  listSessions,
} from './sessionQueries';
import {iterateInTimeSlices} from './timeSlicing';

/**
 * Lists a session's money records in the order of recording, then those that failed to sync. The
 * ones that are not voided add up to its close. With `lineId`, lists only the entries of that line.
 */
export function listDayBookRecords(
  context: BusinessContext,
  session: DaySessionRow,
  lineId?: string,
): DayBookRecord[] {
  const stored = {
    entries: listNamedEntries(context, session.id),
    expenses: listSessionExpenses(context, session.id),
    cashMovements: listSessionCashMovements(context, session.id),
  };
  const failedItems = listCountedFailedItems(loadDayClose(context, session));
  const countedRecords = new Set<object>(
    Object.values(applyFailedItems(stored, failedItems)).flatMap(records =>
      excludeVoided(records),
    ),
  );
  const agentName = staffRepository.getById(context, session.agentId).name;
  const describeRecord = <Fields extends object>(
    type: DayBookRecord['type'],
    record: Fields,
  ) => ({
    type,
    daySessionId: session.id,
    date: session.date,
    agentName,
    isVoided: !countedRecords.has(record),
    isFailed: false,
    ...record,
  });
  const sortByTime = <Item extends {recordedAt: string}>(
    records: Item[],
  ): Item[] =>
    records.sort((first, second) =>
      first.recordedAt.localeCompare(second.recordedAt),
    );

  const entries = stored.entries.map(entry => describeRecord('entry', entry));
  if (lineId) {
    return sortByTime(entries.filter(entry => entry.lineId === lineId));
  }
  return [
    ...sortByTime([
      ...entries,
      ...stored.expenses.map(expense => describeRecord('expense', expense)),
      ...stored.cashMovements.map(movement =>
        describeRecord('cashMovement', movement),
      ),
    ]),
    ...failedItems.flatMap(item =>
      item.entityType !== 'void' && countedRecords.has(item)
        ? {
            ...describeRecord(item.entityType, item),
            isFailed: true,
            note: item.description,
          }
        : [],
    ),
  ];
}

/** Totals `records` as a close does, without opening cash. */
export function calculateRecordTotals(records: DayBookRecord[]): DayTotals {
  const listRecords = (
    type: DayBookRecord['type'],
  ): Pick<DayBookRecord, 'amount' | 'method' | 'kind'>[] =>
    records
      .filter(record => record.type === type && !record.isVoided)
      .map(({amount, method, kind}) => ({amount, method, kind}));
  return calculateDayTotals(0, {
    entries: listRecords('entry'),
    expenses: listRecords('expense'),
    cashMovements: listRecords('cashMovement'),
  });
}

/** Reads a page of the day book, newest first. It reads no session beyond the page. */
export async function readDayBookPage(
  context: BusinessContext,
  query: ReportFilter & PageQuery,
): Promise<Page<DayBookRecord>> {
  const {offset, limit, lineId} = query;
  const items: DayBookRecord[] = [];
  let recordIndex = 0;
  for await (const session of iterateInTimeSlices(
    listSessions(context, query).reverse(),
  )) {
    for (const record of listDayBookRecords(
      context,
      session,
      lineId,
    ).reverse()) {
      if (items.length === limit) {
        return {items, nextOffset: offset + limit};
      }
      if (recordIndex >= offset) {
        items.push(record);
      }
      recordIndex += 1;
    }
  }
  return {items, nextOffset: null};
}

/** Refuses a day book that is too long for a file, before any of it is written. */
export async function assertRecordLimit(
  context: BusinessContext,
  filter: ReportFilter,
  maxRecordCount: number,
  errorCode: ErrorCode,
): Promise<void> {
  let recordCount = 0;
  for await (const session of iterateInTimeSlices(
    listSessions(context, filter),
  )) {
    recordCount += countSessionRecords(context, session.id, filter.lineId);
    if (recordCount > maxRecordCount) {
      throw new ApiError(
        errorCode,
        `The range from ${filter.from} to ${filter.to} has more than ${maxRecordCount} records.`,
      );
    }
  }
}
