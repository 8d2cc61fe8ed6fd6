import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../ui';

export const LineNameFields: FC = () => {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        name="name"
        label={t('lines.form.name')}
        autoCapitalize="words"
      />
      <FormTextField
        name="area"
        isOptional
        label={t('lines.form.area')}
        autoCapitalize="words"
      />
    </>
  );
};
