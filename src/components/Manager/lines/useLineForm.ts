import {type FormikContextType, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {buildEdit} from '../../../features/forms/buildEdit';
import {
  createLineSchema,
  type LineValues,
  toLineInput,
  toLineValues,
} from '../../../features/lines/lineForm';
import {selectLines} from '../../../features/records/lineSelectors';
import {useAppSelector} from '../../../store/hooks';
import {createId} from '../../../utils/createId';
import {useSaveChange} from '../edits/useSaveChange';

/** The form of `line`, or of a new line. The Line screen and the customer form share it. */
export const useLineForm = (
  line: Schemas['Line'] | undefined,
  onSaved: (lineId: string) => void,
): FormikContextType<LineValues> => {
  const {t} = useTranslation();
  const queueChange = useSaveChange();
  const [lineId] = useState(() => line?.id ?? createId());
  const [initialValues] = useState(() => toLineValues(line));
  const otherLines = useAppSelector(selectLines).filter(
    ({id}) => id !== lineId,
  );

  return useFormik({
    initialValues,
    validationSchema: createLineSchema(otherLines),
    onSubmit(values, {setSubmitting}) {
      const sortOrder =
        Math.max(0, ...otherLines.map(other => other.sortOrder)) + 1;
      const payload = buildEdit(
        line ? toLineInput(initialValues, sortOrder) : null,
        toLineInput(values, sortOrder),
      );
      if (
        queueChange(
          {entityType: 'line', entityId: lineId, payload},
          t('lines.saved'),
        )
      ) {
        onSaved(lineId);
      } else {
        setSubmitting(false);
      }
    },
  });
};
