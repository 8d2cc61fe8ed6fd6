import {formatPaise} from '@dinavaravu/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {buildChartSeries} from '../../../features/reports/chartSeries';
import {
  Badge,
  Card,
  Divider,
  EmptyState,
  Figure,
  Row,
  SummaryLine,
} from '../../ui';
import {DayChart} from './DayChart';
import {PercentBadge} from './PercentBadge';
import {TrendChart} from './TrendChart';

export const CollectionChartCard: FC<{summary: Schemas['ReportSummary']}> = ({
  summary: {totals, days},
}) => {
  const {t} = useTranslation();
  const series = useMemo(() => buildChartSeries(days), [days]);

  if (series.points.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={ChartLine}
          title={t('reports.collections.empty')}
          message={t('reports.emptyHint')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Figure
        variant="title"
        label={t(`reports.interval.${series.interval}`)}
        value={formatPaise(totals.collectedAmount)}
        trailing={<PercentBadge figures={totals} />}
      />
      {series.points.length === 1 ? (
        <>
          <DayChart totals={totals} />
          <Divider />
          <SummaryLine
            label={t('reports.due')}
            value={formatPaise(totals.targetAmount)}
          />
        </>
      ) : (
        <>
          <TrendChart series={series} />
          <Row isWrapping gap="xs">
            <Badge
              tone="success"
              label={`${t('domain.method.cash')} ${formatPaise(totals.cashCollected)}`}
            />
            <Badge
              tone="info"
              label={`${t('domain.method.upi')} ${formatPaise(totals.upiCollected)}`}
            />
          </Row>
        </>
      )}
    </Card>
  );
};
