import type {ReactElement} from 'react';
import {Column} from './Column';
import {Field, type FieldProps} from './Field';
import {OptionCard} from './OptionCard';
import {SplitRow} from './SplitRow';
import type {ChoiceProps} from './types';

export type OptionGroupProps<Value extends string> = FieldProps &
  ChoiceProps<Value> & {direction?: 'row' | 'column'; isDisabled?: boolean};

export const OptionGroup = <Value extends string>({
  options,
  value,
  onChange,
  direction = 'column',
  isDisabled,
  ...fieldProps
}: OptionGroupProps<Value>): ReactElement => {
  const cards = options.map(option => (
    <OptionCard
      key={option.value}
      {...option}
      isDisabled={isDisabled}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <Field {...fieldProps}>
      <Column role="radiogroup" aria-label={fieldProps.label} gap="sm">
        {direction === 'row' ? <SplitRow>{cards}</SplitRow> : cards}
      </Column>
    </Field>
  );
};
