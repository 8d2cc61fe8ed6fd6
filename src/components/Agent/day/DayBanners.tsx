import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectSyncState} from '../../../features/records/moneyRecordSelectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {useAppSelector} from '../../../store/hooks';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {StatusBanners} from '../../common/StatusBanners';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Banner} from '../../ui';

type Props = {session: Schemas['DaySession']};

const SubmittedBanner: FC<Props> = ({session: {submissionId, submittedAt}}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const syncState = useAppSelector(state =>
    selectSyncState(state, submissionId ?? ''),
  );
  return syncState === 'synced' ? (
    <Banner
      icon={DAY_STATUS_STYLES.submitted.icon}
      title={t('day.awaitingReview')}
      message={t('day.submittedMessage', {
        time: submittedAt && formatTime(submittedAt),
      })}
    />
  ) : (
    <Banner
      {...SYNC_STATUS_STYLES[syncState]}
      title={t('day.submissionUnsent')}
      message={t('day.submissionUnsentMessage')}
    />
  );
};

/** Says why the day cannot be changed, or why it needs correcting. */
export const DayBanners: FC<Props> = ({session}) => {
  const {t} = useTranslation();
  return (
    <>
      <StatusBanners />
      {session.status === 'open' && session.rejectReason ? (
        <Banner
          tone="danger"
          icon={DAY_STATUS_STYLES.rejected.icon}
          title={t('day.rejectedTitle')}
          message={translateReason(t, session.rejectReason)}
        />
      ) : null}
      {session.status === 'submitted' && <SubmittedBanner session={session} />}
      {session.status === 'approved' && (
        <Banner
          tone="success"
          title={t('domain.dayStatus.approved')}
          message={t('day.approvedMessage')}
        />
      )}
    </>
  );
};
