import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Figure, ProgressBar, SummaryCard, SummaryLine} from '../../ui';

type Props = {loan: Schemas['LoanStatement']; date: string};

export const LoanStatementCard: FC<Props> = ({loan, date}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {totalPayable, outstanding, repaidAmount, adjustedAmount} = loan;
  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={t('reports.statement.outstanding', {date: formatDate(date)})}
        value={formatPaise(outstanding)}
      />
      <ProgressBar
        label={t('reports.statement.paid')}
        value={totalPayable - outstanding}
        total={totalPayable}
      />
      <SummaryLine
        label={t('reports.statement.totalPayable')}
        value={formatPaise(totalPayable)}
      />
      <SummaryLine
        label={t('reports.statement.paid')}
        value={`− ${formatPaise(repaidAmount)}`}
      />
      {adjustedAmount > 0 && (
        <SummaryLine
          label={t('reports.statement.adjusted')}
          value={`− ${formatPaise(adjustedAmount)}`}
        />
      )}
    </SummaryCard>
  );
};
