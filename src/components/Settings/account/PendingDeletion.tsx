import {getLastUndoDate} from '@dinavaravu/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {readResponse} from '../../../api/readResponse';
import {useOnlineCommand} from '../../../features/sync/useOnlineCommand';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {Button, EmptyState, showToast} from '../../ui';

export const PendingDeletion: FC<{requestedAt: string}> = ({requestedAt}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const cancellation = useOnlineCommand(api =>
    readResponse(api.DELETE('/business-deletion')),
  );

  const cancelDeletion = async () => {
    try {
      await cancellation.mutateAsync();
      showToast(t('account.deletionCancelled'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  };

  return (
    <EmptyState
      icon={CalendarX}
      tone="danger"
      title={t('account.pendingTitle', {
        date: formatDate(getLastUndoDate(requestedAt)),
      })}
      message={t('account.pendingOwnerMessage')}>
      <Button
        icon={Undo2}
        label={t('account.undoDeletion')}
        isLoading={cancellation.isPending}
        onPress={cancelDeletion}
      />
      <Button
        variant="outline"
        icon={Download}
        label={t('reports.export.title')}
        onPress={() => navigation.navigate('Export')}
      />
    </EmptyState>
  );
};
