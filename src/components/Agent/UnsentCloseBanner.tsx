import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '../../store/outboxItem';
import {SYNC_STATUS_STYLES} from '../common/SyncBadge';
import {Banner} from '../ui';

export const UnsentCloseBanner: FC<{submission: OutboxItem<'submission'>}> = ({
  submission: {syncState, lastError},
}) => {
  const {t} = useTranslation();
  const cause = t([`errors.${lastError ?? 'unexpected'}`, 'errors.unexpected']);
  return syncState === 'failed' ? (
    <Banner
      {...SYNC_STATUS_STYLES.failed}
      title={t('day.submissionFailed')}
      message={t('day.submissionFailedMessage', {cause})}
    />
  ) : (
    <Banner
      {...SYNC_STATUS_STYLES.pending}
      title={t('day.submissionUnsent')}
      message={t('day.submissionUnsentMessage')}
    />
  );
};
