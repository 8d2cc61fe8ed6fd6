import {formatCount, formatPaise, sumBy, toRupees} from '@dinavaravu/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import type {
  ChartPoint,
  ChartSeries,
} from '../../../features/reports/chartSeries';
import {colors, sizes, typography} from '../../../theme';
import {Column, Row, Text} from '../../ui';
import {DateAxis} from './DateAxis';

const PLOT_HEIGHT = 108;
const LABEL_HEIGHT = typography.caption.lineHeight;
/** Keeps the strokes of the first and the last point inside the plot. */
const EDGE_SPACING = 2;

/** Returns round rupees above the largest amount, whose half is also round. */
function calculateAxisMaximum(points: ChartPoint[]): number {
  const rupees = toRupees(
    Math.max(
      ...points.flatMap(point => [point.collectedAmount, point.targetAmount]),
    ),
  );
  const step = 2 * 10 ** Math.max(Math.floor(Math.log10(rupees)) - 1, 0);
  return Math.ceil((rupees * 1.05) / step) * step;
}

/** Draws the collected amounts as an area under a dashed line of the dues. Needs two points or more. */
export const TrendChart: FC<{series: ChartSeries}> = ({series}) => {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const {points} = series;
  const targetAmount = sumBy(points, point => point.targetAmount);
  const maxValue = calculateAxisMaximum(points);

  return (
    <Column gap="md">
      <Row gap="xs">
        <Ellipsis color={colors.textSecondary} size={sizes.iconSmall} />
        <Text
          variant="caption"
          tone="secondary">{`${t('reports.due')} ${formatPaise(targetAmount)}`}</Text>
      </Row>
      <Row align="flex-start">
        <View aria-hidden style={styles.amountAxis}>
          {[maxValue, maxValue / 2, 0].map(rupees => (
            <Text
              key={rupees}
              variant="caption"
              tone="secondary"
              align="right"
              maxFontSizeMultiplier={1.1}>
              {formatCount(rupees)}
            </Text>
          ))}
        </View>
        <View
          style={styles.chart}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <View
            role="img"
            aria-label={t('reports.chartLabel')}
            style={styles.plot}>
            {width > 0 && (
              <LineChart
                key={width}
                data={points.map(point => ({
                  value: toRupees(point.collectedAmount),
                }))}
                data2={points.map(point => ({
                  value: toRupees(point.targetAmount),
                }))}
                width={width}
                height={PLOT_HEIGHT}
                maxValue={maxValue}
                spacing={(width - 2 * EDGE_SPACING) / (points.length - 1)}
                initialSpacing={EDGE_SPACING}
                endSpacing={0}
                noOfSections={2}
                areaChart1
                color1={colors.brand}
                thickness1={2.5}
                startFillColor1={colors.brand}
                endFillColor1={colors.brand}
                startOpacity1={0.24}
                endOpacity1={0.08}
                color2={colors.textSecondary}
                thickness2={1.5}
                strokeDashArray2={[4, 4]}
                rulesType="solid"
                rulesColor={colors.background}
                xAxisColor={colors.border}
                xAxisLabelsHeight={0}
                yAxisThickness={0}
                yAxisLabelWidth={0}
                yAxisExtraHeight={0}
                hideYAxisText
                hideDataPoints
                disableScroll
              />
            )}
          </View>
          <DateAxis series={series} />
        </View>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  // Each label is centred on its rule.
  amountAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    justifyContent: 'space-between',
    marginTop: -LABEL_HEIGHT / 2,
  },
  chart: {flex: 1},
  plot: {height: PLOT_HEIGHT + 8, overflow: 'hidden', pointerEvents: 'none'},
});
