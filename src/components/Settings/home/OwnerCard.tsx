import {ROLES} from '@dinavaravu/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {formatWeekdays} from '../../../features/activity/formatDetail';
import {
  selectBusiness,
  selectStaff,
} from '../../../features/records/cacheSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {ExportRow} from '../../Manager/reports/ExportRow';
import {ListCard, ListRow} from '../../ui';

export const OwnerCard: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate, formatWeekday} = useDateFormat();
  const business = useAppSelector(selectBusiness);
  const staff = useAppSelector(selectStaff);
  const {subscriptionStatus: status, subscriptionEndDate: endDate} = business;
  const holidayCount = business.holidayDates.length;

  const staffSummary = joinLabels(
    ...ROLES.filter(role => role !== 'owner').map(role => {
      const count = staff.filter(
        member => member.active && member.role === role,
      ).length;
      return count > 0 && t(`staff.count.${role}`, {count});
    }),
  );
  const holidaySummary = joinLabels(
    formatWeekdays(business.closedWeekdays, formatWeekday),
    holidayCount > 0 && t('holidays.dateCount', {count: holidayCount}),
  );
  const subscriptionSummary = joinLabels(
    t(`subscription.status.${status}`),
    status !== 'lapsed' &&
      endDate &&
      t('subscription.until', {date: formatDate(endDate)}),
  );

  return (
    <ListCard>
      <ListRow
        icon={Store}
        tone="brand"
        title={t('business.title')}
        subtitle={joinLabels(business.name, business.receiptPrefix)}
        onPress={() => navigation.navigate('Business')}
      />
      <ListRow
        icon={Users}
        tone="info"
        title={t('staff.title')}
        subtitle={staffSummary || t('staff.inviteFirst')}
        onPress={() => navigation.navigate('Staff')}
      />
      <ListRow
        icon={CalendarOff}
        tone="warning"
        title={t('holidays.title')}
        subtitle={holidaySummary || t('holidays.alwaysOpen')}
        onPress={() => navigation.navigate('Holidays')}
      />
      <ListRow
        icon={status === 'lapsed' ? Lock : BadgeCheck}
        tone={status === 'lapsed' ? 'danger' : 'success'}
        title={t('subscription.title')}
        subtitle={subscriptionSummary}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon={ScrollText}
        tone="neutral"
        title={t('activity.title')}
        subtitle={t('activity.subtitle')}
        onPress={() => navigation.navigate('Activity')}
      />
      <ExportRow />
    </ListCard>
  );
};
