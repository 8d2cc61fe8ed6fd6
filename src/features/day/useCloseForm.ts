import {type FormikContextType, useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Day} from '../daySessions/selectors';
import {useDraft} from '../forms/useDraft';
import {
  buildCloseSubmission,
  type CloseFormValues,
  type CloseSubmission,
  createCloseSchema,
  EMPTY_CLOSE_FORM,
} from './closeForm';

/** The values are kept on disk, so that a count survives Back, a restart and midnight. */
export const useCloseForm = (
  day: Day,
  onValid: (submission: CloseSubmission) => void,
): FormikContextType<CloseFormValues> => {
  const draft = useDraft<CloseFormValues>(`closeDraft.${day.session.id}`);
  const [initialValues] = useState(() => draft.read() ?? EMPTY_CLOSE_FORM);
  const form = useFormik({
    initialValues,
    validationSchema: () => createCloseSchema(day),
    onSubmit: async values => onValid(buildCloseSubmission(day, values)),
  });

  useEffect(() => {
    if (shallowEqual(form.values, EMPTY_CLOSE_FORM)) {
      draft.clear();
    } else {
      draft.save(form.values);
    }
  }, [draft, form.values]);

  return form;
};
