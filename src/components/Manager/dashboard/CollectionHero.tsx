import {
  calculateCollectedPercent,
  formatCount,
  formatPaise,
} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Badge, Figure, FigureRow, HeroCard, ProgressBar} from '../../ui';

export const CollectionHero: FC<{dashboard: Schemas['Dashboard']}> = ({
  dashboard,
}) => {
  const {t} = useTranslation();
  const {
    cashCollected,
    upiCollected,
    targetAmount,
    visitedCount,
    customerCount,
  } = dashboard;
  const collectedAmount = cashCollected + upiCollected;
  const percent = calculateCollectedPercent({collectedAmount, targetAmount});
  const hasTarget = percent !== null;
  return (
    <HeroCard>
      <Figure
        variant="display"
        label={
          hasTarget
            ? t('dashboard.collectedOfDue', {amount: formatPaise(targetAmount)})
            : t('dashboard.collectedToday')
        }
        value={formatPaise(collectedAmount)}
        trailing={hasTarget && <Badge tone="plain" label={`${percent}%`} />}
      />
      <ProgressBar
        value={collectedAmount}
        total={targetAmount}
        label={t('dashboard.collectedToday')}
      />
      <FigureRow
        figures={[
          {label: t('domain.method.cash'), value: formatPaise(cashCollected)},
          {label: t('domain.method.upi'), value: formatPaise(upiCollected)},
          {
            label: t('dashboard.visits'),
            value: `${formatCount(visitedCount)}/${formatCount(customerCount)}`,
          },
        ]}
      />
    </HeroCard>
  );
};
