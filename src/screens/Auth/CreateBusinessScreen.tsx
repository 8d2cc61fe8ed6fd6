import {suggestReceiptPrefix} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import Store from 'lucide-react-native/icons/store';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {BusinessDefaultsFields} from '../../components/common/BusinessDefaultsFields';
import {DeleteAccountButton} from '../../components/Settings/account/DeleteAccountButton';
import {
  Banner,
  Button,
  FormTextField,
  Screen,
  showToast,
  StackHeader,
} from '../../components/ui';
import {type NewBusiness, useSignIn} from '../../features/auth/useSignIn';
import {
  nameSchema,
  receiptPrefixSchema,
} from '../../features/forms/fieldSchemas';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useLanguage} from '../../hooks/useLanguage';
import type {AuthScreenProps} from '../../navigation/types';

const validationSchema = object({
  name: nameSchema,
  ownerName: nameSchema,
  receiptPrefix: receiptPrefixSchema,
});

export const CreateBusinessScreen: FC<AuthScreenProps<'CreateBusiness'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {createBusiness, deleteUnboundAccount} = useSignIn();
  const getErrorMessage = useErrorMessage();

  const form = useFormik<NewBusiness>({
    initialValues: {
      name: '',
      ownerName: '',
      defaultLang: useLanguage(),
      receiptPrefix: suggestReceiptPrefix(''),
    },
    validationSchema,
    onSubmit: values =>
      createBusiness(route.params.token, values).catch(error =>
        showToast(getErrorMessage(error), 'danger'),
      ),
  });

  // The prefix follows the name until the owner types their own.
  const suggestPrefix = (nextName: string): void => {
    if (form.values.receiptPrefix === suggestReceiptPrefix(form.values.name)) {
      form.setFieldValue(
        'receiptPrefix',
        suggestReceiptPrefix(nextName),
        false,
      );
    }
  };

  const deleteAccount = async (): Promise<void> => {
    await deleteUnboundAccount(route.params.token);
    navigation.reset({routes: [{name: 'Phone'}]});
  };

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('auth.createBusinessTitle')} />}
        footer={
          <Button
            icon={Store}
            label={t('auth.createBusiness')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }>
        {route.params.isDeactivated ? (
          <Banner
            tone="warning"
            title={t('errors.deactivated')}
            message={t('auth.deactivatedHint')}
          />
        ) : (
          <Banner tone="info" message={t('auth.staffHint')} />
        )}
        <FormTextField
          name="name"
          label={t('auth.businessName')}
          autoCapitalize="words"
          onChange={event => suggestPrefix(event.nativeEvent.text)}
        />
        <FormTextField
          name="ownerName"
          label={t('auth.ownerName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <BusinessDefaultsFields />
        <DeleteAccountButton variant="link" onDelete={deleteAccount} />
      </Screen>
    </FormikProvider>
  );
};
