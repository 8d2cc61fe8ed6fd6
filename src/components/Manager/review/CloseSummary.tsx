import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Divider, Figure, FigureRow, SummaryCard, Text} from '../../ui';
import {formatVariance} from './formatVariance';
import {VarianceBadge} from './VarianceBadge';

/** The headline of a day: its variance once it is submitted, and its collection until then. */
export const CloseSummary: FC<{close: Schemas['CloseDetail']}> = ({close}) => {
  const {t} = useTranslation();
  const {totals, variance, countedCash, varianceNote} = close;
  const upiFigure = {
    label: t('domain.method.upi'),
    value: formatPaise(totals.expectedUpi),
  };

  if (variance === null || countedCash === null) {
    return (
      <SummaryCard>
        <Figure
          variant="display"
          label={t('review.collectedSoFar')}
          value={formatPaise(totals.cashCollected + totals.expectedUpi)}
        />
        <Divider />
        <FigureRow
          figures={[
            {
              label: t('domain.method.cash'),
              value: formatPaise(totals.cashCollected),
            },
            upiFigure,
          ]}
        />
      </SummaryCard>
    );
  }
  return (
    <SummaryCard>
      <FigureRow
        figures={[
          {
            label: t('review.expected'),
            value: formatPaise(totals.expectedCash),
          },
          {label: t('review.counted'), value: formatPaise(countedCash)},
          upiFigure,
        ]}
      />
      <Divider />
      <Figure
        variant="display"
        label={t('day.variance')}
        value={formatVariance(variance)}
        trailing={<VarianceBadge variance={variance} />}
      />
      {varianceNote ? (
        <Text tone="secondary">{`“${varianceNote}”`}</Text>
      ) : null}
    </SummaryCard>
  );
};
