import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteLoan} from '../../../features/route/routeStop';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {describeSchedule} from '../../common/describeSchedule';
import {
  Badge,
  Figure,
  type FigureProps,
  FigureRow,
  ProgressBar,
  SummaryCard,
} from '../../ui';

type Props = {loan: RouteLoan; date: string};

export const LoanSummary: FC<Props> = ({loan, date}) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  const {account, overdueAmount, nextDueDate} = loan;
  const isDueOnDate = nextDueDate === date;

  const figures: FigureProps[] = [
    {label: t('domain.outstanding'), value: formatPaise(account.outstanding)},
  ];
  if (overdueAmount > 0) {
    figures.push({
      label: t('domain.overdue'),
      value: formatPaise(overdueAmount),
      tone: 'error',
    });
  }
  if (nextDueDate && !isDueOnDate) {
    figures.push({
      label: t('visit.nextDue'),
      value: formatDayMonth(nextDueDate),
    });
  }
  if (figures.length === 1) {
    figures.push({
      label: t('visit.paid'),
      value: formatPaise(account.paidAmount),
    });
  }

  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={t(isDueOnDate ? 'visit.dueToday' : 'domain.instalment')}
        value={formatPaise(loan.dueAmount)}
        trailing={<Badge tone="accent" label={describeSchedule(t, account)} />}
      />
      <ProgressBar
        label={t('visit.paid')}
        value={account.paidAmount}
        total={account.totalPayable}
      />
      <FigureRow figures={figures} />
    </SummaryCard>
  );
};
