import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../common/FormSheet';
import {SaveButton} from '../../common/SaveButton';
import {LineNameFields} from './LineNameFields';
import {useLineForm} from './useLineForm';

type Props = {onSaved: (lineId: string) => void; onClose: () => void};

export const NewLineSheet: FC<Props> = ({onSaved, onClose}) => {
  const {t} = useTranslation();
  const form = useLineForm(undefined, onSaved);
  return (
    <FormikProvider value={form}>
      <FormSheet
        title={t('lines.form.newTitle')}
        footer={<SaveButton label={t('lines.form.save')} />}
        onClose={onClose}>
        <LineNameFields />
      </FormSheet>
    </FormikProvider>
  );
};
