import {type DayTotals, formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryLine} from '../ui';

/** The terms that add up to a day's expected cash, for a `SummaryCard` or a `Card`. */
export const DayTotalsLines: FC<{totals: DayTotals}> = ({totals}) => {
  const {t} = useTranslation();
  return (
    <>
      <SummaryLine
        label={t('day.openingCash')}
        value={formatPaise(totals.openingCash)}
      />
      <SummaryLine
        label={t('day.cashCollected')}
        value={`+ ${formatPaise(totals.cashCollected)}`}
      />
      {totals.cashIn > 0 && (
        <SummaryLine
          label={t('domain.cashMovementKind.cash_in')}
          value={`+ ${formatPaise(totals.cashIn)}`}
        />
      )}
      <SummaryLine
        label={t('day.expenses')}
        value={`− ${formatPaise(totals.expenseTotal)}`}
      />
      {totals.cashOut > 0 && (
        <SummaryLine
          label={t('domain.cashMovementKind.cash_out')}
          value={`− ${formatPaise(totals.cashOut)}`}
        />
      )}
    </>
  );
};
