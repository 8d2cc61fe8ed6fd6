import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectTodaySessionId,
  selectUnsentSubmission,
} from '../../../features/daySessions/selectors';
import {selectPendingItems} from '../../../features/outbox/selectors';
import {
  selectUnclosedSessions,
  type TodayOverview,
} from '../../../features/route/selectTodayOverview';
import {
  selectIsOffline,
  selectLastSyncedAtMs,
} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {useAppSelector} from '../../../store/hooks';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {Banner} from '../../ui';
import {RouteFinishedBanner} from '../RouteFinishedBanner';
import {UnsentCloseBanner} from '../UnsentCloseBanner';

type Props = {
  overview: TodayOverview;
  onOpenEarlierDay: (daySessionId: string) => void;
};

const OfflineBanner: FC = () => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const count = useAppSelector(state => selectPendingItems(state).length);
  const syncedAtMs = useAppSelector(selectLastSyncedAtMs);
  const message =
    count === 0 && syncedAtMs
      ? t('today.offlineSince', {time: formatDateTime(syncedAtMs)})
      : t('today.offlinePending', {count});
  return <Banner tone="warning" icon={WifiOff} message={message} />;
};

export const TodayBanners: FC<Props> = ({
  overview: {status, day, isRouteFinished},
  onOpenEarlierDay,
}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const unclosedSessions = useAppSelector(selectUnclosedSessions);
  const isOffline = useAppSelector(selectIsOffline);
  const unsentSubmission = useAppSelector(state =>
    selectUnsentSubmission(state, selectTodaySessionId(state)),
  );
  const {icon} = DAY_STATUS_STYLES[status];

  return (
    <>
      {status === 'rejected' && (
        <Banner
          tone="danger"
          icon={icon}
          title={t('today.rejectedTitle')}
          message={translateReason(t, day?.session.rejectReason)}
        />
      )}
      {unsentSubmission && <UnsentCloseBanner submission={unsentSubmission} />}
      {status === 'submitted' && !unsentSubmission && (
        <Banner icon={icon} message={t('today.submitted')} />
      )}
      {status === 'approved' && (
        <Banner tone="success" message={t('today.approved')} />
      )}
      {status === 'open' && isRouteFinished && <RouteFinishedBanner />}
      {unclosedSessions.map(({id, date, rejectReason}) => (
        <Banner
          key={id}
          tone={rejectReason ? 'danger' : 'warning'}
          icon={CalendarClock}
          title={t(
            rejectReason ? 'today.earlierRejected' : 'today.earlierUnclosed',
            {date: formatDay(date)},
          )}
          message={
            translateReason(t, rejectReason) ||
            t('today.earlierUnclosedMessage')
          }
          action={{
            label: t(
              rejectReason
                ? 'today.correctEarlierDay'
                : 'today.closeEarlierDay',
            ),
            onPress: () => onOpenEarlierDay(id),
          }}
        />
      ))}
      {isOffline && <OfflineBanner />}
    </>
  );
};
