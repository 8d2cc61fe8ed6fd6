import {useFormik} from 'formik';
import LogIn from 'lucide-react-native/icons/log-in';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {AuthFooter} from '../../components/Auth/AuthFooter';
import {AuthLayout} from '../../components/Auth/AuthLayout';
import {FlushFailureDialog} from '../../components/Auth/FlushFailureDialog';
import {useVerifiedSignIn} from '../../components/Auth/useVerifiedSignIn';
import {
  Button,
  CODE_LENGTH,
  CodeField,
  Row,
  showToast,
  Text,
} from '../../components/ui';
import {useSignIn} from '../../features/auth/useSignIn';
import {useSignInErrorMessage} from '../../features/auth/useSignInErrorMessage';
import {useCountdown} from '../../hooks/useCountdown';
import type {AuthScreenProps} from '../../navigation/types';
import {formatPhone} from '../../utils/phone';

const validationSchema = object({
  code: string()
    .required('auth.codeIncomplete')
    .length(CODE_LENGTH, 'auth.codeIncomplete'),
});

const formatCountdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const CodeScreen: FC<AuthScreenProps<'Code'>> = ({
  navigation,
  route,
}) => {
  const {phone, resendAfterSeconds} = route.params;
  const {t} = useTranslation();
  const {sendCode, verifyCode} = useSignIn();
  const getErrorMessage = useSignInErrorMessage();
  const {remainingSeconds, restartCountdown} = useCountdown(resendAfterSeconds);
  const [isResending, setIsResending] = useState(false);
  const {blocked, flushAndContinue, continueSignIn} = useVerifiedSignIn(
    account =>
      navigation.replace(
        account.memberships.length > 0 ? 'ChooseBusiness' : 'CreateBusiness',
        account,
      ),
  );

  const form = useFormik({
    initialValues: {code: ''},
    validationSchema,
    validateOnChange: false,
    onSubmit: ({code}): Promise<void> =>
      verifyCode(phone, code).then(flushAndContinue).catch(showError),
  });
  const showError = (error: unknown): void =>
    form.setFieldError('code', getErrorMessage(error));

  const resendCode = async (): Promise<void> => {
    setIsResending(true);
    try {
      restartCountdown(await sendCode(phone));
      form.resetForm({values: {code: ''}});
      showToast(t('auth.codeResent'));
    } catch (error) {
      showError(error);
    }
    setIsResending(false);
  };

  return (
    <AuthLayout
      title={t('auth.enterCode')}
      subtitle={t('auth.codeSentTo', {phone: formatPhone(phone)})}
      footer={<AuthFooter />}>
      <CodeField
        label={t('auth.code')}
        value={form.values.code}
        error={form.errors.code}
        onChangeText={code => form.resetForm({values: {code}})}
      />
      <Button
        icon={LogIn}
        label={t('auth.signIn')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Row justify="space-between" isWrapping>
        <Button
          variant="link"
          label={t('auth.changeNumber')}
          onPress={navigation.goBack}
        />
        {remainingSeconds > 0 ? (
          <Text>
            {t('auth.resendIn', {time: formatCountdown(remainingSeconds)})}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('auth.resendCode')}
            isLoading={isResending}
            onPress={resendCode}
          />
        )}
      </Row>
      {blocked && (
        <FlushFailureDialog
          failure={blocked.failure}
          onRetry={() => flushAndContinue(blocked.signIn).catch(showError)}
          onRestart={navigation.goBack}
          onContinue={() => continueSignIn(blocked.signIn).catch(showError)}
        />
      )}
    </AuthLayout>
  );
};
