import type {CashMovementReason, MoneyRecordType} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import type {
  CashMovement,
  Entry,
  Expense,
} from '../../../features/records/moneyRecordSelectors';
import {
  CASH_MOVEMENT_STYLES,
  describeEntry,
  ENTRY_KIND_STYLES,
  EXPENSE_ICONS,
  type IconStyle,
  PAYMENT_METHOD_STYLES,
} from '../../common/recordStyles';

export const CASH_MOVEMENT_REASON_ICONS: Record<
  CashMovementReason,
  LucideIcon
> = {
  office_top_up: Store,
  handover: HandCoins,
  bank_deposit: Landmark,
  other: Pencil,
};

/** An entry, expense or cash movement, as its row and its sheet show it. */
export type RecordView = IconStyle & {
  recordType: MoneyRecordType;
  record: Entry | Expense | CashMovement;
  title: string;
  detail?: string | null;
  note?: string | null;
  photoKey?: string | null;
};

export function buildEntryView(
  t: TFunction,
  entry: Entry,
  customerName?: string,
): RecordView {
  return {
    ...(entry.method
      ? PAYMENT_METHOD_STYLES[entry.method]
      : ENTRY_KIND_STYLES.skip),
    recordType: 'entry',
    record: entry,
    title: customerName ?? entry.receiptNo ?? t('day.unknownCustomer'),
    detail: describeEntry(t, entry),
    note: entry.skipNote,
    photoKey: entry.proofKey,
  };
}

export function buildExpenseView(t: TFunction, expense: Expense): RecordView {
  return {
    icon: EXPENSE_ICONS[expense.category],
    tone: 'brand',
    recordType: 'expense',
    record: expense,
    title: t(`domain.expenseCategory.${expense.category}`),
    note: expense.note,
    photoKey: expense.proofKey,
  };
}

export function buildCashMovementView(
  t: TFunction,
  movement: CashMovement,
): RecordView {
  return {
    ...CASH_MOVEMENT_STYLES[movement.kind],
    recordType: 'cashMovement',
    record: movement,
    title: t(`domain.cashMovementReason.${movement.reason}`),
    detail: t(`domain.cashMovementKind.${movement.kind}`),
    note: movement.note,
  };
}
