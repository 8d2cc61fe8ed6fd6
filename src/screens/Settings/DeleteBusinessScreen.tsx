import {isDeletionConfirmed} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {readResponse} from '../../api/readResponse';
import {BusinessDeletionEffects} from '../../components/Settings/account/BusinessDeletionEffects';
import {PendingDeletion} from '../../components/Settings/account/PendingDeletion';
import {UnsentBanner} from '../../components/Settings/account/UnsentBanner';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {
  Button,
  FormTextField,
  Screen,
  SectionHeader,
  showToast,
  StackHeader,
} from '../../components/ui';
import {selectBlockingCount} from '../../features/account/selectors';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {useOnlineCommand} from '../../features/sync/useOnlineCommand';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppSelector} from '../../store/hooks';

export const DeleteBusinessScreen: FC = () => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {name, deletionRequestedAt} = useAppSelector(selectBusiness);
  const unsentCount = useAppSelector(selectBlockingCount);
  const deletion = useOnlineCommand((api, body: {businessName: string}) =>
    readResponse(api.PUT('/business-deletion', {body})),
  );
  const form = useFormik({
    initialValues: {businessName: ''},
    validate: ({businessName}) =>
      isDeletionConfirmed(businessName, name)
        ? {}
        : {businessName: t('account.nameMismatch', {name})},
    onSubmit: values =>
      deletion
        .mutateAsync(values)
        .catch(error => showToast(getErrorMessage(error), 'danger')),
  });

  const header = (
    <StackHeader title={t('account.deleteBusiness')} subtitle={name} />
  );
  if (deletionRequestedAt) {
    return (
      <Screen header={header}>
        <OfflineBanner />
        <PendingDeletion requestedAt={deletionRequestedAt} />
      </Screen>
    );
  }
  return (
    <FormikProvider value={form}>
      <Screen
        header={header}
        footer={
          <Button
            variant="danger"
            label={t('account.deleteBusiness')}
            isLoading={form.isSubmitting}
            disabledReason={unsentCount > 0 ? t('account.syncFirst') : null}
            onPress={form.submitForm}
          />
        }>
        {unsentCount > 0 ? (
          <UnsentBanner unsentCount={unsentCount} />
        ) : (
          <OfflineBanner />
        )}
        <SectionHeader title={t('account.effects')} />
        <BusinessDeletionEffects />
        <FormTextField
          name="businessName"
          label={t('account.typeName')}
          hint={name}
          autoCorrect={false}
          autoComplete="off"
        />
      </Screen>
    </FormikProvider>
  );
};
