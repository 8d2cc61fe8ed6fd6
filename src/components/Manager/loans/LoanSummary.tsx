import {
  calculateArrears,
  type Due,
  findNextDueDate,
  formatPaise,
} from '@dinavaravu/domain';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {describeSchedule} from '../../common/describeSchedule';
import {
  Badge,
  Column,
  Divider,
  Figure,
  type FigureProps,
  FigureRow,
  ProgressBar,
  SummaryCard,
  SummaryLine,
} from '../../ui';

type Props = {loan: Schemas['LoanAccount']; schedule: Due[]};

export const LoanSummary: FC<Props> = ({loan, schedule}) => {
  const {t} = useTranslation();
  const {formatDate, formatDayMonth} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const {overdueAmount} = calculateArrears(schedule, loan.paidAmount, today);
  const nextDueDate = findNextDueDate(schedule, loan.paidAmount, today);
  const endDate = schedule[schedule.length - 1]?.dueDate ?? loan.startDate;
  const isActive = loan.status === 'active';

  const figures: FigureProps[] = [
    {label: t('domain.instalment'), value: formatPaise(loan.instalmentAmount)},
  ];
  if (isActive) {
    figures.push({
      label: t('domain.overdue'),
      value: formatPaise(overdueAmount),
      tone: overdueAmount > 0 ? 'error' : 'default',
    });
  }
  if (nextDueDate) {
    figures.push({
      label: t('loans.nextDue'),
      value:
        nextDueDate === today ? t('common.today') : formatDayMonth(nextDueDate),
    });
  }
  if (loan.overpaidAmount > 0) {
    figures.push({
      label: t('loans.overpaid'),
      value: formatPaise(loan.overpaidAmount),
      tone: 'error',
    });
  }

  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={t('loans.outstandingOf', {
          total: formatPaise(loan.totalPayable),
        })}
        value={formatPaise(loan.outstanding)}
        trailing={
          isActive ? (
            <Badge tone="accent" label={describeSchedule(t, loan)} />
          ) : (
            <Badge tone="success" icon={Check} label={t('domain.loanClosed')} />
          )
        }
      />
      <ProgressBar
        value={loan.paidAmount}
        total={loan.totalPayable}
        label={t('loans.progress')}
      />
      <FigureRow figures={figures} />
      <Divider />
      <Column>
        <SummaryLine
          label={t('loans.principal')}
          value={formatPaise(loan.principal)}
        />
        <SummaryLine
          label={t('loans.startDate')}
          value={formatDate(loan.startDate)}
        />
        <SummaryLine label={t('loans.endDate')} value={formatDate(endDate)} />
        {loan.openingPaidAmount > 0 && (
          <SummaryLine
            label={t('loans.openingPaid')}
            value={formatPaise(loan.openingPaidAmount)}
          />
        )}
      </Column>
    </SummaryCard>
  );
};
