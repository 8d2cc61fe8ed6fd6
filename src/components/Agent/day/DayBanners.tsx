import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectUnsentSubmission} from '../../../features/daySessions/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {useAppSelector} from '../../../store/hooks';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {StatusBanners} from '../../common/StatusBanners';
import {Banner} from '../../ui';
import {UnsentCloseBanner} from '../UnsentCloseBanner';

type Props = {session: Schemas['DaySession']};

/** Says why the day cannot be changed, or why it needs correcting. */
export const DayBanners: FC<Props> = ({session}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const unsentSubmission = useAppSelector(state =>
    selectUnsentSubmission(state, session.id),
  );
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
      {unsentSubmission && <UnsentCloseBanner submission={unsentSubmission} />}
      {session.status === 'submitted' && !unsentSubmission && (
        <Banner
          icon={DAY_STATUS_STYLES.submitted.icon}
          title={t('day.awaitingReview')}
          message={t('day.submittedMessage', {
            time: session.submittedAt && formatTime(session.submittedAt),
          })}
        />
      )}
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
