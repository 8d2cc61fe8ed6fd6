import type {FormikContextType} from 'formik';
import {useEffect} from 'react';
import {getChangedFields} from '../forms/buildEdit';
import {useDraft} from '../forms/useDraft';
import type {CustomerValues} from './customerForm';

/** Restores the edited fields after Android has killed the app behind the camera. Leaving the form clears them. */
export const useCustomerDraft = (
  {initialValues, values, setValues}: FormikContextType<CustomerValues>,
  customerId = 'new',
): void => {
  const draft = useDraft<Partial<CustomerValues>>(`customer-${customerId}`);

  useEffect(() => {
    const editedFields = draft.read();
    if (editedFields) {
      setValues(currentValues => ({...currentValues, ...editedFields}));
    }
    return draft.clear;
  }, [draft, setValues]);

  useEffect(() => {
    draft.save(getChangedFields(initialValues, values));
  }, [draft, initialValues, values]);
};
