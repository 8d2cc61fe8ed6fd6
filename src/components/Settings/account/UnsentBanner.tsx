import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Banner} from '../../ui';

export const UnsentBanner: FC<{unsentCount: number}> = ({unsentCount}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      title={t('settings.unsentCount', {count: unsentCount})}
      message={t('account.unsentMessage')}
      action={{
        label: t('account.openSync'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
};
