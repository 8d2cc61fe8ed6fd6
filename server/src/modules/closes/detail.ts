import type {FailedItem} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {daySessionRepository, staffRepository} from '../../db/repositories';
import type {EntryRow, MoneyRecordRow} from '../../db/schema';
import {listAgentLines} from '../assignments/queries';
import {calculateLineProgress, sumProgress} from '../dashboard/routeProgress';
import {type DayClose, loadDayClose} from '../daySessions/dayClose';
import {
  listSessionCashMovements,
  listSessionEntries,
  listSessionExpenses,
} from '../daySessions/records';
import {describeReviewEntry} from '../flags/service';
import {describeRecordHistory} from './recordHistory';
import type {CloseDetail, RecordHistory} from './schemas';
import {summarizeClose} from './service';

/** Prefers the count that the submitter saw, because lines and loans change afterwards. */
function countUnvisitedCustomers(
  context: StaffContext,
  {session, submission}: DayClose,
  sessionEntries: EntryRow[],
): number | null {
  const {agentId, date, status} = session;
  const submittedCount =
    status === 'open' ? null : (submission?.unvisitedCount ?? null);
  if (submittedCount !== null || status === 'approved') {
    return submittedCount;
  }
  const lineIds = listAgentLines(context, agentId, [date]).map(({id}) => id);
  const {customerCount, visitedCount} = sumProgress(
    calculateLineProgress(context, {date, lineIds, sessionEntries}),
  );
  return customerCount - visitedCount;
}

function listUnresolvedFailedItems(
  {session, submission}: DayClose,
  records: MoneyRecordRow[],
): FailedItem[] {
  if (!submission || session.status === 'open') {
    return [];
  }
  return submission.failedItems.filter(item => {
    const record = records.find(({id}) => id === item.id);
    return item.entityType === 'void' ? !record?.voidedAt : !record;
  });
}

export function readCloseDetail(
  context: StaffContext,
  id: string,
): CloseDetail {
  const session = daySessionRepository.getById(context, id);
  const dayClose = loadDayClose(context, session);
  const addHistory = <Row extends MoneyRecordRow>(
    records: Row[],
  ): (Row & RecordHistory)[] =>
    records
      .sort((first, second) =>
        first.recordedAt.localeCompare(second.recordedAt),
      )
      .map(record => ({
        ...record,
        ...describeRecordHistory(context, record, dayClose.submission),
      }));
  const getStaffName = (staffId: string): string =>
    staffRepository.getById(context, staffId).name;

  const entries = addHistory(listSessionEntries(context, id));
  const expenses = addHistory(listSessionExpenses(context, id));
  const cashMovements = addHistory(listSessionCashMovements(context, id));
  return {
    ...summarizeClose(context, dayClose),
    originalOpeningCash: session.openingCash,
    unvisitedCount: countUnvisitedCustomers(context, dayClose, entries),
    failedItems: listUnresolvedFailedItems(dayClose, [
      ...entries,
      ...expenses,
      ...cashMovements,
    ]),
    entries: entries.map(entry => ({
      ...entry,
      ...describeReviewEntry(context, entry),
    })),
    expenses,
    cashMovements,
    submissions: dayClose.submissions.map(submission => ({
      ...submission,
      submittedByName: getStaffName(submission.submittedBy),
      reviewedByName:
        submission.reviewedBy && getStaffName(submission.reviewedBy),
    })),
  };
}
