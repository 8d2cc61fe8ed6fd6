import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOffline} from '../../features/sync/selectors';
import {useAppSelector} from '../../store/hooks';
import {Banner} from '../ui';

/** Says that the screen's action needs a connection. It does not block the attempt. */
export const OfflineBanner: FC = () => {
  const {t} = useTranslation();
  return useAppSelector(selectIsOffline) ? (
    <Banner tone="warning" icon={WifiOff} message={t('settings.offline')} />
  ) : null;
};
