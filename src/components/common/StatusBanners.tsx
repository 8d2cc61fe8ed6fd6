import {
  countRemainingDays,
  getLastUndoDate,
  isInLastWeek,
} from '@dinavaravu/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectBusiness,
  selectCurrentStaff,
} from '../../features/records/cacheSelectors';
import {
  selectBusinessDate,
  selectReadOnlyCause,
} from '../../features/sync/selectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useAppSelector} from '../../store/hooks';
import {Banner} from '../ui';

/** Says why nothing can be recorded, now or soon. It belongs at the top of each tab's body. */
export const StatusBanners: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const readOnlyCause = useAppSelector(selectReadOnlyCause);
  const businessDate = useAppSelector(selectBusinessDate);
  const {
    deletionRequestedAt,
    subscriptionStatus,
    subscriptionEndDate: endDate,
  } = useAppSelector(selectBusiness);
  const isClockValid = useAppSelector(state => state.sync.isClockValid);
  const isOwner = useAppSelector(selectCurrentStaff).role === 'owner';

  const createOwnerAction = (
    label: string,
    screenName: 'Subscription' | 'DeleteBusiness',
  ) =>
    isOwner
      ? {label, onPress: () => navigation.navigate(screenName)}
      : undefined;

  if (readOnlyCause === 'deactivated') {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t('errors.deactivated')}
        message={t('sync.deactivatedMessage')}
      />
    );
  }
  if (deletionRequestedAt) {
    return (
      <Banner
        tone="danger"
        icon={CalendarX}
        title={t('account.pendingTitle', {
          date: formatDate(getLastUndoDate(deletionRequestedAt)),
        })}
        message={t(
          isOwner
            ? 'account.pendingOwnerMessage'
            : 'account.pendingStaffMessage',
        )}
        action={createOwnerAction(t('account.undoDeletion'), 'DeleteBusiness')}
      />
    );
  }
  if (readOnlyCause === 'lapsed') {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title={t('sync.lapsedTitle')}
        message={t(
          isOwner ? 'sync.lapsedOwnerMessage' : 'sync.lapsedStaffMessage',
        )}
        action={createOwnerAction(t('sync.renewSubscription'), 'Subscription')}
      />
    );
  }
  if (!isClockValid) {
    return (
      <Banner
        tone="danger"
        icon={ClockAlert}
        message={t('errors.clock_invalid')}
      />
    );
  }
  if (isOwner && endDate && isInLastWeek(endDate, businessDate)) {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t(
          subscriptionStatus === 'trial'
            ? 'subscription.trialEnding'
            : 'subscription.periodEnding',
          {count: countRemainingDays(endDate, businessDate)},
        )}
        message={t('subscription.endingMessage', {date: formatDate(endDate)})}
        action={createOwnerAction(t('subscription.open'), 'Subscription')}
      />
    );
  }
  return null;
};
