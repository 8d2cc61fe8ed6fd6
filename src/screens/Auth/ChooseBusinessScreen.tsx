import {FormikProvider, useFormik} from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Store from 'lucide-react-native/icons/store';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/Auth/AuthLayout';
import {Button, FormOptionGroup} from '../../components/ui';
import {useSignIn} from '../../features/auth/useSignIn';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AuthScreenProps} from '../../navigation/types';

export const ChooseBusinessScreen: FC<AuthScreenProps<'ChooseBusiness'>> = ({
  route,
}) => {
  const {token, memberships} = route.params;
  const {t} = useTranslation();
  const {chooseMembership} = useSignIn();
  const getErrorMessage = useErrorMessage();

  const form = useFormik({
    initialValues: {businessId: memberships[0]?.businessId},
    async onSubmit(values, {setFieldError}) {
      const membership = memberships.find(
        ({businessId}) => businessId === values.businessId,
      );
      if (membership) {
        await chooseMembership(token, membership).catch(error =>
          setFieldError('businessId', getErrorMessage(error)),
        );
      }
    },
  });

  const options = memberships.map(({businessId, businessName, role}) => ({
    value: businessId,
    label: businessName,
    description: t(`domain.role.${role}`),
    icon: Store,
  }));

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title={t('auth.chooseBusiness')}
        subtitle={t('auth.chooseBusinessSubtitle')}>
        <FormOptionGroup
          isLabelHidden
          name="businessId"
          label={t('auth.chooseBusiness')}
          options={options}
        />
        <Button
          icon={ArrowRight}
          label={t('common.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </AuthLayout>
    </FormikProvider>
  );
};
