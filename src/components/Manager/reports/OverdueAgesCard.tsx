import {formatPaise, type OverdueAge} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors, radii, surfaces, tones} from '../../../theme';
import {preventLineBreaks} from '../../../utils/preventLineBreaks';
import {Badge, Column, Figure, Row, SummaryCard, SummaryLine} from '../../ui';

type Props = {summary: Schemas['ReportSummary']; date: string};

const AGE_COLORS: Record<OverdueAge, string> = {
  '1_to_7': colors.inputBorder,
  '8_to_30': tones.warning.tint,
  '31_to_90': surfaces.hero.divider,
  over_90: colors.brand,
};

const getSegmentStyle = (age: OverdueAge, overdueAmount: number) => ({
  backgroundColor: AGE_COLORS[age],
  flexGrow: overdueAmount,
});

export const OverdueAgesCard: FC<Props> = ({
  summary: {totals, overdueAges},
  date,
}) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  const ages = overdueAges.filter(({overdueCount}) => overdueCount > 0);
  return (
    <SummaryCard>
      <Figure
        variant="display"
        label={t('reports.overdue.total', {
          date: preventLineBreaks(formatDayMonth(date)),
        })}
        value={formatPaise(totals.overdueAmount)}
        trailing={
          <Badge
            tone="plain"
            label={t('reports.overdue.accountCount', {
              count: totals.overdueCount,
            })}
          />
        }
      />
      {ages.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {ages.map(({age, overdueAmount}) => (
            <View key={age} style={getSegmentStyle(age, overdueAmount)} />
          ))}
        </View>
      )}
      {ages.map(({age, overdueAmount}) => (
        <Row key={age}>
          <View style={[styles.swatch, {backgroundColor: AGE_COLORS[age]}]} />
          <Column isFlexible>
            <SummaryLine
              label={t(`reports.overdue.age.${age}`)}
              value={formatPaise(overdueAmount)}
            />
          </Column>
        </Row>
      ))}
    </SummaryCard>
  );
};

const styles = StyleSheet.create({
  bar: {
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
  },
  swatch: {borderRadius: radii.pill, height: 8, width: 8},
});
