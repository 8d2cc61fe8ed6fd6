import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Send from 'lucide-react-native/icons/send';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {selectIsSubmitBlocked} from '../../../features/daySessions/submitDay';
import {selectIsOffline} from '../../../features/sync/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppSelector} from '../../../store/hooks';
import {Button, ConfirmDialog} from '../../ui';

/** A tap while records are pending opens a dialog with Sync now, which closes once they are sent. */
export const SubmitDayButton: FC<{onSubmit: () => void}> = ({onSubmit}) => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const isBlocked = useAppSelector(selectIsSubmitBlocked);
  const isOffline = useAppSelector(selectIsOffline);
  const [isBlockShown, setIsBlockShown] = useState(false);

  if (isBlockShown && !isBlocked) {
    setIsBlockShown(false);
  }

  const explainBlock = (): void => {
    Keyboard.dismiss();
    setIsBlockShown(true);
  };

  return (
    <>
      <Button
        icon={Send}
        label={t('day.submitForReview')}
        disabledReason={readOnlyReason}
        onPress={isBlocked ? explainBlock : onSubmit}
      />
      <ConfirmDialog
        isVisible={isBlockShown}
        icon={CloudUpload}
        title={t('errors.sync_pending')}
        message={t(isOffline ? 'day.blockedOffline' : 'day.blockedOnline')}
        confirmLabel={t('sync.syncNow')}
        isLoading={isRefreshing}
        onConfirm={onRefresh}
        onCancel={() => setIsBlockShown(false)}
      />
    </>
  );
};
