import {formatPaise} from '@dinavaravu/domain';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {
  Divider,
  Figure,
  type FigureProps,
  FigureRow,
  SummaryCard,
} from '../../ui';
import {PercentBadge} from './PercentBadge';

type Props = {
  totals: Schemas['ReportSummary']['totals'];
  figures: FigureProps[];
  children?: ReactNode;
};

export const CollectionTotalsCard: FC<Props> = ({
  totals,
  figures,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={t('reports.collected')}
        value={formatPaise(totals.collectedAmount)}
        trailing={<PercentBadge figures={totals} />}
      />
      <Divider />
      <FigureRow figures={figures} />
      {children}
    </SummaryCard>
  );
};
