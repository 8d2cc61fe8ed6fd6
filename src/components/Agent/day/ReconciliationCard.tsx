import {type DayTotals, formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {DayTotalsLines} from '../../common/DayTotalsLines';
import {Divider, FigureRow, SummaryCard} from '../../ui';

export const ReconciliationCard: FC<{totals: DayTotals}> = ({totals}) => {
  const {t} = useTranslation();
  return (
    <SummaryCard>
      <DayTotalsLines totals={totals} />
      <Divider />
      <FigureRow
        figures={[
          {
            label: t('day.expectedCash'),
            value: formatPaise(totals.expectedCash),
            variant: 'display',
          },
          {label: t('day.expectedUpi'), value: formatPaise(totals.expectedUpi)},
        ]}
      />
    </SummaryCard>
  );
};
