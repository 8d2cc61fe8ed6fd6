import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the icon of an `OptionCard`. */
  leading?: ReactNode;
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
