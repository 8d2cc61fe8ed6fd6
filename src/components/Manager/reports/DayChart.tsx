import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import type {Schemas} from '../../../api/types';
import {colors, radii, tones} from '../../../theme';
import {Column, Figure, Row} from '../../ui';

const RADIUS = 58;

/** Splits one day's due into cash, UPI and the rest. A line chart cannot show a single point. */
export const DayChart: FC<{totals: Schemas['ReportSummary']['totals']}> = ({
  totals,
}) => {
  const {t} = useTranslation();
  const slices = [
    {
      label: t('domain.method.cash'),
      value: totals.cashCollected,
      color: tones.success.text,
    },
    {
      label: t('domain.method.upi'),
      value: totals.upiCollected,
      color: tones.info.text,
    },
    {
      label: t('reports.notCollected'),
      value: Math.max(totals.targetAmount - totals.collectedAmount, 0),
      color: colors.border,
    },
  ];
  return (
    <Row gap="lg" isWrapping>
      <View
        role="img"
        aria-label={t('reports.chartLabel')}
        style={styles.chart}>
        <PieChart
          donut
          data={slices.filter(slice => slice.value > 0)}
          radius={RADIUS}
          innerRadius={RADIUS - 16}
          innerCircleColor={colors.surface}
        />
      </View>
      <Column gap="xs">
        {slices.map(({label, value, color}) => (
          <Row key={label}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
            <Figure label={label} value={formatPaise(value)} />
          </Row>
        ))}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: {pointerEvents: 'none'},
  swatch: {borderRadius: radii.pill, height: 32, width: 4},
});
