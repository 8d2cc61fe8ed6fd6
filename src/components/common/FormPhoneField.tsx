import type {FC} from 'react';
import {FormTextField, type FormTextFieldProps, useFormField} from '../ui';

/** The Formik value is the typed text. Read it with `parsePhone`. */
export const FormPhoneField: FC<FormTextFieldProps> = props => {
  const hasCountryCode = useFormField<string>(props.name)
    .value.trim()
    .startsWith('+');
  return (
    <FormTextField
      inputMode="tel"
      autoComplete="off"
      prefix={hasCountryCode ? undefined : '+91 '}
      {...props}
    />
  );
};
