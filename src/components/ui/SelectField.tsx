import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './Field';
import {OptionSheet} from './OptionSheet';
import {PickerField} from './PickerField';
import type {ChoiceProps} from './types';

export type SelectFieldProps<Value extends string> = FieldProps &
  ChoiceProps<Value> & {placeholder?: string; isDisabled?: boolean};

export const SelectField = <Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={ChevronDown}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? t('common.select')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
