import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {BusinessDefaultsFields} from '../../components/common/BusinessDefaultsFields';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {SaveButton} from '../../components/common/SaveButton';
import {useBusinessForm} from '../../components/Settings/useBusinessForm';
import {
  DiscardDialog,
  FormTextField,
  ListCard,
  Screen,
  StackHeader,
  SwitchRow,
} from '../../components/ui';
import {
  nameSchema,
  receiptPrefixSchema,
} from '../../features/forms/fieldSchemas';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {useAppSelector} from '../../store/hooks';

const validationSchema = object({
  name: nameSchema,
  receiptPrefix: receiptPrefixSchema,
});

export const BusinessScreen: FC = () => {
  const {t} = useTranslation();
  const {name, defaultLang, receiptPrefix, hasBilingualReceipts} =
    useAppSelector(selectBusiness);
  const {form, discardDialogProps} = useBusinessForm(
    {name, defaultLang, receiptPrefix, hasBilingualReceipts},
    validationSchema,
  );
  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('business.title')} />}
        footer={<SaveButton label={t('settings.saveChanges')} />}>
        <OfflineBanner />
        <FormTextField
          name="name"
          label={t('auth.businessName')}
          hint={t('business.nameHint')}
          autoCapitalize="words"
        />
        <BusinessDefaultsFields />
        <ListCard>
          <SwitchRow
            label={t('business.bilingualReceipts')}
            description={t('business.bilingualReceiptsHint')}
            isOn={form.values.hasBilingualReceipts}
            onChange={isOn => form.setFieldValue('hasBilingualReceipts', isOn)}
          />
        </ListCard>
      </Screen>
      <DiscardDialog {...discardDialogProps} />
    </FormikProvider>
  );
};
