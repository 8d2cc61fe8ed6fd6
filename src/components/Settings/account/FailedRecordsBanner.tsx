import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectFailedRecords} from '../../../features/sync/reportFailedRecords';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Banner} from '../../ui';

export const FailedRecordsBanner: FC = () => {
  const count = useAppSelector(selectFailedRecords).length;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openSync = (): void => navigation.navigate('Sync');
  return (
    count > 0 && (
      <Banner
        {...SYNC_STATUS_STYLES.failed}
        title={t('account.failedCount', {count})}
        message={t('account.failedMessage')}
        action={{label: t('account.openSync'), onPress: openSync}}
      />
    )
  );
};
