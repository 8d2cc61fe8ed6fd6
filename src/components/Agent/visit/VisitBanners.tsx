import {type DayStatus, formatPaise} from '@dinavaravu/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteLoan} from '../../../features/route/routeStop';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {StatusBanners} from '../../common/StatusBanners';
import {Banner} from '../../ui';

type Props = {loan: RouteLoan; date: string; dayStatus: DayStatus};

export const VisitBanners: FC<Props> = ({loan, date, dayStatus}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const isLoanClosed = loan.account.status === 'closed';
  return (
    <>
      <StatusBanners />
      {date !== today && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          message={t('visit.earlierDay', {date: formatDay(date)})}
        />
      )}
      {dayStatus === 'not_opened' && (
        <Banner
          tone="brand"
          icon={Lock}
          title={t('visit.openDayFirst')}
          message={t('visit.openDayFirstMessage')}
        />
      )}
      {(dayStatus === 'submitted' || dayStatus === 'approved') && (
        <Banner icon={Lock} message={t(`visit.dayClosed.${dayStatus}`)} />
      )}
      {isLoanClosed && (
        <Banner
          tone="success"
          title={t('domain.loanClosed')}
          message={t('visit.loanClosedMessage')}
        />
      )}
      {loan.status === 'collected' && !isLoanClosed && (
        <Banner
          tone="success"
          message={t('visit.alreadyCollected', {
            amount: formatPaise(loan.collectedAmount),
          })}
        />
      )}
    </>
  );
};
