import type {FC} from 'react';
import {AmountField} from '../AmountField';
import type {FormTextFieldProps} from './FormTextField';
import {useFormField} from './useFormField';

/** The Formik value is the typed text, in rupees. */
export const FormAmountField: FC<FormTextFieldProps> = ({
  name,
  ...fieldProps
}) => {
  const {value, error, setValue} = useFormField<string>(name);
  return (
    <AmountField
      {...fieldProps}
      value={value}
      error={error}
      onChangeText={setValue}
    />
  );
};
