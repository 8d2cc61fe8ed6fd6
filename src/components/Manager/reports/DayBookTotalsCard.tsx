import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {SummaryLine} from '../../ui';
import {CollectionTotalsCard} from './CollectionTotalsCard';

export const DayBookTotalsCard: FC<{
  totals: Schemas['ReportSummary']['totals'];
}> = ({totals}) => {
  const {t} = useTranslation();
  const cashLines = [
    {label: t('day.expenses'), amount: totals.expenseTotal},
    {label: t('domain.cashMovementKind.cash_in'), amount: totals.cashIn},
    {label: t('domain.cashMovementKind.cash_out'), amount: totals.cashOut},
  ];
  return (
    <CollectionTotalsCard
      totals={totals}
      figures={[
        {
          label: t('domain.method.cash'),
          value: formatPaise(totals.cashCollected),
        },
        {
          label: t('domain.method.upi'),
          value: formatPaise(totals.upiCollected),
        },
      ]}>
      {cashLines.map(
        ({label, amount}) =>
          amount > 0 && (
            <SummaryLine
              key={label}
              label={label}
              value={formatPaise(amount)}
            />
          ),
      )}
    </CollectionTotalsCard>
  );
};
