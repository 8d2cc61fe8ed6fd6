import type {FC} from 'react';
import {TextField, type TextFieldProps} from '../TextField';
import {useFormField} from './useFormField';

export type FormTextFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> & {name: string};

export const FormTextField: FC<FormTextFieldProps> = ({
  name,
  ...fieldProps
}) => {
  const {value, error, setValue} = useFormField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={error}
      onChangeText={setValue}
    />
  );
};
