import {formatCount, formatPaise} from '@dinavaravu/domain';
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
  const collected = cashCollected + upiCollected;
  const hasTarget = targetAmount > 0;
  return (
    <HeroCard>
      <Figure
        variant="display"
        label={
          hasTarget
            ? t('dashboard.collectedOfDue', {amount: formatPaise(targetAmount)})
            : t('dashboard.collectedToday')
        }
        value={formatPaise(collected)}
        trailing={
          hasTarget && (
            <Badge
              tone="plain"
              label={`${Math.floor((collected * 100) / targetAmount)}%`}
            />
          )
        }
      />
      <ProgressBar
        value={collected}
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
