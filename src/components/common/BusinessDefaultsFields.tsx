import {formatAgentCode, formatReceiptNumber} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormOptionGroup, FormTextField, TextField, useFormField} from '../ui';
import {LANGUAGE_OPTIONS} from './languageOptions';

/** The Formik fields `defaultLang` and `receiptPrefix`, and the fixed currency. */
export const BusinessDefaultsFields: FC = () => {
  const {t} = useTranslation();
  const prefix = useFormField<string>('receiptPrefix')
    .value.trim()
    .toUpperCase();
  const example = formatReceiptNumber({
    prefix,
    agentCode: formatAgentCode(1),
    sequence: 1,
  });
  return (
    <>
      <FormOptionGroup
        name="defaultLang"
        direction="row"
        label={t('auth.defaultLanguage')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTextField
        name="receiptPrefix"
        label={t('auth.receiptPrefix')}
        hint={t('auth.receiptPrefixHint', {example})}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        isDisabled
        label={t('auth.currency')}
        value={t('auth.indianRupee')}
      />
    </>
  );
};
