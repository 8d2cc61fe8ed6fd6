import type {LucideIcon} from 'lucide-react-native';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
};

export type ChoiceProps<Value extends string> = {
  /** Also the accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
};

/** Inclusive `YYYY-MM-DD` limits of a date picker. */
export type DateLimits = {minDate?: string; maxDate?: string};

export type DateRange = {from: string; to: string};
