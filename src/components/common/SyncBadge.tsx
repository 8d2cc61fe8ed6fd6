import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {selectSyncSummary} from '../../features/sync/selectSyncSummary';
import {useAppSelector} from '../../store/hooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Badge} from '../ui';

export const SYNC_STATUS_STYLES = {
  failed: {tone: 'danger', icon: CloudAlert},
  syncing: {tone: 'info', icon: RefreshCw},
  pending: {tone: 'warning', icon: CloudUpload},
  offline: {tone: 'warning', icon: CloudOff},
  synced: {tone: 'success', icon: CloudCheck},
} as const;

export const SyncBadge: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {status, itemCount} = useAppSelector(selectSyncSummary, shallowEqual);
  const label = t(`sync.badge.${status}`, {itemCount});
  return (
    <Badge
      {...SYNC_STATUS_STYLES[status]}
      label={label}
      accessibilityLabel={t('sync.badgeLabel', {status: label})}
      onPress={() => navigation.navigate('Sync')}
    />
  );
};
