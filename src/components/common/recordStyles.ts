import type {
  CashMovementKind,
  DayStatus,
  EntryKind,
  ExpenseCategory,
  PaymentMethod,
  SkipReason,
} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Contrast from 'lucide-react-native/icons/contrast';
import Fuel from 'lucide-react-native/icons/fuel';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import type {Tone} from '../../theme';

export type IconStyle = {icon: LucideIcon; tone: Tone};

export const ENTRY_KIND_STYLES: Record<EntryKind, IconStyle> = {
  full: {icon: Check, tone: 'success'},
  above_due: {icon: CheckCheck, tone: 'success'},
  partial: {icon: Contrast, tone: 'warning'},
  skip: {icon: X, tone: 'danger'},
};

export const VOIDED_STYLE: IconStyle = {icon: Ban, tone: 'neutral'};

export const PAYMENT_METHOD_STYLES: Record<PaymentMethod, IconStyle> = {
  cash: {icon: Banknote, tone: 'success'},
  upi: {icon: Smartphone, tone: 'info'},
};

export const EXPENSE_ICONS: Record<ExpenseCategory, LucideIcon> = {
  fuel: Fuel,
  food: Utensils,
  other: ReceiptIndianRupee,
};

export const CASH_MOVEMENT_STYLES: Record<CashMovementKind, IconStyle> = {
  cash_in: {icon: ArrowDownLeft, tone: 'success'},
  cash_out: {icon: ArrowUpRight, tone: 'info'},
};

export const DAY_STATUS_STYLES: Record<DayStatus, IconStyle> = {
  not_opened: {icon: Lock, tone: 'neutral'},
  open: {icon: Sun, tone: 'success'},
  submitted: {icon: Send, tone: 'info'},
  approved: {icon: Check, tone: 'success'},
  rejected: {icon: Undo2, tone: 'danger'},
};

/** Returns a label such as `Full · Cash` or `Skipped · Shop closed`. */
export function describeEntry(
  t: TFunction,
  entry: {
    kind: EntryKind;
    method?: PaymentMethod | null;
    skipReason?: SkipReason | null;
  },
): string {
  const detail = entry.method
    ? t(`domain.method.${entry.method}`)
    : t(`domain.skipReason.${entry.skipReason ?? 'other'}`);
  return `${t(`domain.entryKind.${entry.kind}`)} · ${detail}`;
}
