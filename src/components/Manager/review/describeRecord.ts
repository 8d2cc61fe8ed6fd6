import type {TFunction} from 'i18next';
import type {Schemas} from '../../../api/types';
import type {DayRecord} from '../../../features/review/dayRecords';
import {
  CASH_MOVEMENT_STYLES,
  describeEntry,
  ENTRY_KIND_STYLES,
  EXPENSE_ICONS,
  type IconStyle,
  PAYMENT_METHOD_STYLES,
} from '../../common/recordStyles';

type RecordDescription = IconStyle & {title: string; detail: string | null};

export function describeReviewEntry(
  t: TFunction,
  entry: Schemas['ReviewEntry'],
): RecordDescription {
  return {
    ...(entry.method
      ? PAYMENT_METHOD_STYLES[entry.method]
      : ENTRY_KIND_STYLES.skip),
    title: entry.customerName,
    detail: describeEntry(t, entry),
  };
}

export function describeRecord(
  t: TFunction,
  record: DayRecord,
): RecordDescription {
  switch (record.type) {
    case 'entry':
      return describeReviewEntry(t, record);
    case 'expense':
      return {
        icon: EXPENSE_ICONS[record.category],
        tone: 'brand',
        title: t(`domain.expenseCategory.${record.category}`),
        detail: record.note,
      };
    case 'cashMovement':
      return {
        ...CASH_MOVEMENT_STYLES[record.kind],
        title: `${t(`domain.cashMovementKind.${record.kind}`)} · ${t(`domain.cashMovementReason.${record.reason}`)}`,
        detail: record.note,
      };
  }
}
