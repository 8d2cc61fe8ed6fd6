import {isDeepStrictEqual} from 'node:util';
import {
  daySessionRepository,
  lineRepository,
  staffRepository,
} from '../../db/repositories';
import type {BusinessContext} from '../../db/transaction';
import type {LoggedEvent, Snapshot} from './loggedEvent';
import {findReferencedRow} from './names';
import {isRefusalResolved} from './refusals';
import type {ActivityDetail} from './schemas';

type Field = ActivityDetail['field'];
type FieldsByEntity = Partial<Record<LoggedEvent['entityType'], Field[]>>;

/** The fields that describe any event but an update. */
const SUMMARY_FIELDS: FieldsByEntity = {
  staff: ['phone', 'role'],
  line: ['area', 'defaultAgent'],
  customer: ['phone', 'line'],
  loanAccount: ['accountNumber', 'totalPayable', 'instalmentAmount'],
  adjustment: ['amount', 'reason'],
  assignment: ['date', 'agent'],
  entry: ['amount', 'receiptNo', 'reason'],
  expense: ['amount', 'reason'],
  cashMovement: ['amount', 'reason'],
  submission: ['date', 'countedCash', 'reason'],
  import: ['customerCount', 'loanAccountCount', 'totalOutstanding'],
};

/** The further fields that an update reports if it changed them. */
const UPDATE_FIELDS: FieldsByEntity = {
  business: [
    'name',
    'defaultLang',
    'receiptPrefix',
    'hasBilingualReceipts',
    'closedWeekdays',
  ],
  staff: ['name'],
  line: ['name', 'collectionWeekdays'],
  customer: ['name', 'address'],
  loanAccount: [
    'principal',
    'openingPaidAmount',
    'scheduleType',
    'intervalDays',
    'startDate',
    'closedWeekdays',
  ],
};

function readField(
  context: BusinessContext,
  snapshot: Snapshot,
  field: Field,
): Snapshot[string] {
  switch (field) {
    case 'agent':
    case 'defaultAgent':
      return findReferencedRow(context, staffRepository, snapshot[`${field}Id`])
        ?.name;
    case 'line':
      return findReferencedRow(context, lineRepository, snapshot.lineId)?.name;
    case 'date':
      return (
        snapshot.date ??
        findReferencedRow(context, daySessionRepository, snapshot.daySessionId)
          ?.date
      );
    case 'reason':
      return snapshot.voidReason ?? snapshot.rejectReason ?? snapshot.reason;
    default:
      return snapshot[field];
  }
}

function subtractHolidays(snapshot: Snapshot, excluded: Snapshot): string[] {
  const listDates = ({holidayDates}: Snapshot) =>
    Array.isArray(holidayDates) ? holidayDates.map(String) : [];
  const excludedDates = new Set(listDates(excluded));
  return listDates(snapshot).filter(date => !excludedDates.has(date));
}

/** Reports the changes whose stored values, such as a photo key, mean nothing to a reader. */
function summarizeOpaqueChanges({
  before,
  after,
}: LoggedEvent): ActivityDetail[] {
  const hasChanged = (...columns: string[]) =>
    columns.some(column => before[column] !== after[column]);
  return [
    {field: 'pin', after: hasChanged('lat', 'lng')},
    {field: 'photo', after: hasChanged('photoKey')},
    {field: 'order', after: hasChanged('routeOrder', 'sortOrder')},
    {
      field: 'isAppliedToRunningLoans',
      after: Boolean(after.isAppliedToRunningLoans),
    },
    {field: 'addedHolidays', after: subtractHolidays(after, before)},
    {field: 'removedHolidays', after: subtractHolidays(before, after)},
  ];
}

function hasValue({after}: ActivityDetail): boolean {
  return Array.isArray(after)
    ? after.length > 0
    : after === 0 || Boolean(after);
}

export function listDetails(
  context: BusinessContext,
  event: LoggedEvent,
): ActivityDetail[] {
  const {entityType, action, errorCode, before, after} = event;
  const describeField = (field: Field): ActivityDetail => ({
    field,
    after: readField(context, after, field) ?? null,
  });
  const summaryFields = SUMMARY_FIELDS[entityType] ?? [];

  if (errorCode) {
    const details: ActivityDetail[] = [
      {field: 'recordType', after: entityType},
      describeField('date'),
      describeField('amount'),
      describeField('receiptNo'),
      {field: 'errorCode', after: errorCode},
      {field: 'isResolved', after: isRefusalResolved(context, event)},
    ];
    return details.filter(hasValue);
  }
  if (action !== 'update') {
    return summaryFields.map(describeField).filter(hasValue);
  }
  const changes = [...(UPDATE_FIELDS[entityType] ?? []), ...summaryFields]
    .map(field => ({
      ...describeField(field),
      before: readField(context, before, field) ?? null,
    }))
    .filter(change => !isDeepStrictEqual(change.before, change.after));
  return [
    ...[describeField('date')].filter(hasValue),
    ...changes,
    ...summarizeOpaqueChanges(event).filter(hasValue),
  ];
}
