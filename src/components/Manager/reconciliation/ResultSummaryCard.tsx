import {
  formatCount,
  formatPaise,
  sumAmounts,
  sumBy,
  UPI_MATCH_STATUSES,
} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Reconciliation} from '../../../features/reconciliations/queries';
import {Figure, FigureRow, ProgressBar, SummaryCard} from '../../ui';

export const ResultSummaryCard: FC<Pick<Reconciliation, 'totals'>> = ({
  totals,
}) => {
  const {t} = useTranslation();
  const entryTotals = UPI_MATCH_STATUSES.map(status => totals[status]);
  const recordedAmount = sumAmounts(entryTotals);
  const entryCount = sumBy(entryTotals, total => total.count);
  const label = t('reconciliation.matchedOf', {
    amount: formatPaise(recordedAmount),
  });
  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={label}
        value={formatPaise(totals.matched.amount)}
      />
      <ProgressBar
        value={totals.matched.amount}
        total={recordedAmount}
        label={label}
      />
      <FigureRow
        figures={[
          {
            label: t('reconciliation.entriesMatched'),
            value: `${formatCount(totals.matched.count)} / ${formatCount(entryCount)}`,
          },
          {
            label: t('reconciliation.amountToCheck'),
            value: formatPaise(recordedAmount - totals.matched.amount),
          },
        ]}
      />
    </SummaryCard>
  );
};
