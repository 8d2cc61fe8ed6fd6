import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAuth} from '../../../features/auth/useAuth';
import {useAppSelector} from '../../../store/hooks';
import {Banner, ConfirmDialog, ListRow} from '../../ui';

export const SignOutRow: FC<{unsentCount: number}> = ({unsentCount}) => {
  const {t} = useTranslation();
  const auth = useAuth();
  const isDeactivated = useAppSelector(state => state.sync.isDeactivated);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('settings.signOut')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={unsentCount > 0}
        icon={LogOut}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => auth.signOut()}
        onCancel={() => setIsConfirming(false)}>
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon={CloudUpload}
            title={t('settings.unsentCount', {count: unsentCount})}
            message={t(
              isDeactivated
                ? 'settings.unsentKeptDeactivated'
                : 'settings.unsentKept',
            )}
          />
        )}
      </ConfirmDialog>
    </>
  );
};
