import type {FC} from 'react';
import {DateField, type DateFieldProps} from '../DateField';
import {useFormField} from './useFormField';

type Props = Omit<DateFieldProps, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export const FormDateField: FC<Props> = ({name, ...fieldProps}) => {
  const {value, error, setValue} = useFormField<string | null>(name);
  return (
    <DateField
      {...fieldProps}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
};
