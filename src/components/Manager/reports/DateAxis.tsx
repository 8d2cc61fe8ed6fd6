import {getWeekday} from '@dinavaravu/domain';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ChartSeries} from '../../../features/reports/chartSeries';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {Row, Text} from '../../ui';

const LABEL_WIDTH = 80;
const MAX_SHORT_WEEKDAY_COUNT = 5;
/** The fractions of the axis that get a label when there is no room for every point's. */
const LABEL_POSITIONS = [0, 0.5, 1];

/** Labels the points of a `TrendChart`. The outer labels align with its edges and the others with their points. */
export const DateAxis: FC<{series: ChartSeries}> = ({
  series: {points, interval, spanDays},
}) => {
  const {formatWeekday, formatDayMonth, formatMonth} = useDateFormat();
  const weekdayWidth =
    useLanguage() === 'en' && points.length <= MAX_SHORT_WEEKDAY_COUNT
      ? 'short'
      : 'narrow';
  const isOneWeek = spanDays <= 7;
  const lastIndex = points.length - 1;
  const labelledIndexes = LABEL_POSITIONS.map(position =>
    Math.round(position * lastIndex),
  );

  const formatLabel = (date: string) => {
    if (isOneWeek) {
      return formatWeekday(getWeekday(date), weekdayWidth);
    }
    return interval === 'month' ? formatMonth(date) : formatDayMonth(date);
  };

  return (
    <Row justify="space-between">
      {points.map(({date}, index) => {
        const isInner = index > 0 && index < lastIndex;
        const positionStyle = {left: `${(100 * index) / lastIndex}%`} as const;
        return (
          (isOneWeek || labelledIndexes.includes(index)) && (
            <View key={date} style={isInner && [styles.inner, positionStyle]}>
              <Text
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={1.1}>
                {formatLabel(date)}
              </Text>
            </View>
          )
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  inner: {
    alignItems: 'center',
    marginLeft: -LABEL_WIDTH / 2,
    position: 'absolute',
    width: LABEL_WIDTH,
  },
});
