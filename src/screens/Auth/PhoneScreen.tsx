import {FormikProvider, useFormik} from 'formik';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {AuthFooter} from '../../components/Auth/AuthFooter';
import {AuthLayout} from '../../components/Auth/AuthLayout';
import {FormPhoneField} from '../../components/common/FormPhoneField';
import {Banner, Button} from '../../components/ui';
import {useAuthState} from '../../features/auth/useAuth';
import {useSignIn} from '../../features/auth/useSignIn';
import {useSignInErrorMessage} from '../../features/auth/useSignInErrorMessage';
import {phoneSchema} from '../../features/forms/fieldSchemas';
import type {AuthScreenProps} from '../../navigation/types';
import {parsePhone} from '../../utils/phone';

const validationSchema = object({phone: phoneSchema});

export const PhoneScreen: FC<AuthScreenProps<'Phone'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {sendCode} = useSignIn();
  const getErrorMessage = useSignInErrorMessage();
  const authState = useAuthState();
  const signOutCause =
    authState.status === 'signedOut' ? authState.cause : null;

  const form = useFormik({
    initialValues: {phone: ''},
    validationSchema,
    async onSubmit(values, {setFieldError}) {
      const phone = parsePhone(values.phone) ?? values.phone;
      try {
        navigation.navigate('Code', {
          phone,
          resendAfterSeconds: await sendCode(phone),
        });
      } catch (error) {
        setFieldError('phone', getErrorMessage(error));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title={t('auth.signIn')}
        subtitle={t('auth.phoneSubtitle')}
        footer={<AuthFooter />}>
        {signOutCause && (
          <Banner
            tone="warning"
            message={t(`auth.signOutCause.${signOutCause}`)}
          />
        )}
        <FormPhoneField
          name="phone"
          label={t('auth.phone')}
          autoComplete="tel"
          onSubmitEditing={form.submitForm}
        />
        <Button
          icon={MessageSquareText}
          label={t('auth.sendCode')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          variant="link"
          label={t('auth.changeLanguage')}
          onPress={() => navigation.navigate('Language')}
        />
      </AuthLayout>
    </FormikProvider>
  );
};
