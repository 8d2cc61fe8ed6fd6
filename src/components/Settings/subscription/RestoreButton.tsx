import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnlineCommand} from '../../../features/sync/useOnlineCommand';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useServices} from '../../../hooks/useServices';
import {Button, showToast} from '../../ui';

export const RestoreButton: FC = () => {
  const {t} = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const restoration = useOnlineCommand(api =>
    services.createBilling(api).restore(),
  );

  const restoreSubscription = () =>
    restoration.mutateAsync().then(
      status =>
        status === 'active'
          ? showToast(t('subscription.activated'))
          : showToast(t('subscription.nothingToRestore'), 'info'),
      error => showToast(getErrorMessage(error), 'danger'),
    );

  return (
    <Button
      variant="outline"
      label={t('subscription.restore')}
      isLoading={restoration.isPending}
      onPress={restoreSubscription}
    />
  );
};
