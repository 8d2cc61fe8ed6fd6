import type {FC} from 'react';
import {SelectField, type SelectFieldProps} from '../SelectField';
import {useFormField} from './useFormField';

type Props = Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export const FormSelectField: FC<Props> = ({name, ...fieldProps}) => {
  const {value, error, setValue} = useFormField<string | null>(name);
  return (
    <SelectField
      {...fieldProps}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
};
