import {useField} from 'formik';
import {useTranslation} from 'react-i18next';

type FormField<Value> = {
  value: Value;
  /** Translated. Appears on submit, because an error on blur would move the control being tapped. */
  error: string | undefined;
  setValue: (value: Value) => void;
};

/** Binds a control to a Formik field whose error is a translation key or translated text. */
export const useFormField = <Value>(name: string): FormField<Value> => {
  const {t} = useTranslation();
  const [{value}, {error, touched}, helpers] = useField<Value>(name);
  return {
    value,
    error: touched && error ? t(error, {defaultValue: error}) : undefined,
    setValue: nextValue => helpers.setValue(nextValue),
  };
};
