import type {Schemas} from '../../api/types';
import {
  type DayRecord,
  getProofKey,
  isException,
  listDayRecords,
} from './dayRecords';

export const DAY_SECTIONS = ['entries', 'expenses', 'photos'] as const;
export type DaySection = (typeof DAY_SECTIONS)[number];
export const PHOTOS_PER_ROW = 3;

export type DayItem =
  | {type: 'record'; record: DayRecord}
  | {type: 'failedItem'; failedItem: Schemas['FailedItem']}
  | {type: 'unvisited'; customerCount: number}
  | {type: 'rejection'; submission: Schemas['CloseSubmission']};

export type DayPhoto = {photoKey: string; record: DayRecord};

type GroupName = 'changes' | 'exceptions' | 'cashMovements';

/** One row of the virtualised list under a day's reconciliation. */
export type DayRow = {key: string} & (
  | {type: 'heading'; groupName: GroupName}
  | {type: 'item'; item: DayItem; isFirst: boolean; isLast: boolean}
  | {type: 'sections'; counts: Record<DaySection, number>}
  | {type: 'photos'; photos: DayPhoto[]}
  | {type: 'empty'}
);

const toRecordItem = (record: DayRecord): DayItem => ({type: 'record', record});

function buildItemRows(keyPrefix: string, items: DayItem[]): DayRow[] {
  return items.map((item, index) => ({
    key: `${keyPrefix}/${index}`,
    type: 'item',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function buildGroupRows(groupName: GroupName, items: DayItem[]): DayRow[] {
  return items.length === 0
    ? []
    : [
        {key: groupName, type: 'heading', groupName},
        ...buildItemRows(groupName, items),
      ];
}

function buildPhotoRows(photos: DayPhoto[]): DayRow[] {
  const rows: DayRow[] = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    rows.push({
      key: `photos/${index}`,
      type: 'photos',
      photos: photos.slice(index, index + PHOTOS_PER_ROW),
    });
  }
  return rows;
}

function listExceptions(
  close: Schemas['CloseDetail'],
  records: DayRecord[],
): DayItem[] {
  const unvisitedItems: DayItem[] = close.unvisitedCount
    ? [{type: 'unvisited', customerCount: close.unvisitedCount}]
    : [];
  return unvisitedItems.concat(
    close.submissions
      .filter(({decision}) => decision === 'rejected')
      .map(submission => ({type: 'rejection', submission})),
    close.failedItems.map(failedItem => ({type: 'failedItem', failedItem})),
    records
      .filter(record => isException(record) && !record.changeAfterApproval)
      .map(toRecordItem),
  );
}

export function buildDayRows(
  close: Schemas['CloseDetail'],
  section: DaySection,
): DayRow[] {
  const records = listDayRecords(close);
  const listItems = (type: DayRecord['type']): DayItem[] =>
    records.filter(record => record.type === type).map(toRecordItem);
  const photos = records.flatMap(record => {
    const photoKey = getProofKey(record);
    return photoKey ? [{photoKey, record}] : [];
  });
  const sectionRows = {
    entries: buildItemRows('entries', listItems('entry')),
    expenses: buildItemRows('expenses', listItems('expense')),
    photos: buildPhotoRows(photos),
  }[section];
  const emptyRow: DayRow = {key: 'empty', type: 'empty'};

  return [
    ...buildGroupRows(
      'changes',
      records.filter(record => record.changeAfterApproval).map(toRecordItem),
    ),
    ...buildGroupRows('exceptions', listExceptions(close, records)),
    ...buildGroupRows('cashMovements', listItems('cashMovement')),
    {
      key: 'sections',
      type: 'sections',
      counts: {
        entries: close.entries.length,
        expenses: close.expenses.length,
        photos: photos.length,
      },
    },
    ...(sectionRows.length > 0 ? sectionRows : [emptyRow]),
  ];
}
