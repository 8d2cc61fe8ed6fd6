import type {FC} from 'react';
import {TextField, type TextFieldProps} from './TextField';

/** Holds rupees as typed. Convert with `parseRupeesToPaise` and prefill with `toAmountInput`. */
export const AmountField: FC<TextFieldProps> = props => (
  <TextField
    prefix="₹"
    inputMode="decimal"
    weight="semiBold"
    autoComplete="off"
    returnKeyType="done"
    {...props}
  />
);
