import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {selectIsSubmitBlocked} from '../../../features/daySessions/submitDay';
import {selectIsOffline} from '../../../features/sync/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useAppSelector} from '../../../store/hooks';
import {Banner, Button} from '../../ui';

/** A tap while records are pending explains the block and offers Sync now until they are sent. */
export const SubmitDayButton: FC<{onSubmit: () => void}> = ({onSubmit}) => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const isBlocked = useAppSelector(selectIsSubmitBlocked);
  const isOffline = useAppSelector(selectIsOffline);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasBlockedAttempt, setHasBlockedAttempt] = useState(false);

  const explainBlock = (): void => {
    Keyboard.dismiss();
    setHasBlockedAttempt(true);
  };

  if (isBlocked && hasBlockedAttempt) {
    return (
      <>
        {!isKeyboardVisible && (
          <Banner
            tone="warning"
            icon={CloudUpload}
            title={t('errors.sync_pending')}
            message={t(isOffline ? 'day.blockedOffline' : 'day.blockedOnline')}
          />
        )}
        <Button
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      </>
    );
  }
  return (
    <Button
      icon={Send}
      label={t('day.submitForReview')}
      disabledReason={readOnlyReason}
      onPress={isBlocked ? explainBlock : onSubmit}
    />
  );
};
