import {formatPaise} from '@dinavaravu/domain';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TodayOverview} from '../../../features/route/selectTodayOverview';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors, radii, sizes, spacing} from '../../../theme';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {
  Badge,
  Column,
  Figure,
  HeroCard,
  ProgressBar,
  Row,
  Text,
} from '../../ui';

type Props = {
  overview: TodayOverview;
  staffName: string;
  date: string;
  /** The primary action. */
  children: ReactNode;
};

export const TodayHero: FC<Props> = ({
  overview: {status, day, route},
  staffName,
  date,
  children,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatMonth} = useDateFormat();
  const collectedAmount = day
    ? day.totals.cashCollected + day.totals.expectedUpi
    : 0;
  const target = formatPaise(route.targetAmount);
  const dueCount = route.stops.filter(stop => stop.targetAmount > 0).length;

  return (
    <HeroCard>
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          <Text variant="heading">
            {t('today.greeting', {name: staffName})}
          </Text>
          <Badge
            tone="plain"
            icon={DAY_STATUS_STYLES[status].icon}
            label={t(`domain.dayStatus.${status}`)}
          />
        </Column>
        <Column
          accessible
          aria-label={formatDate(date)}
          align="center"
          style={styles.date}>
          <Text variant="heading">{date.slice(-2)}</Text>
          <Text variant="caption">{formatMonth(date).toUpperCase()}</Text>
        </Column>
      </Row>
      {day ? (
        <Figure
          variant="display"
          label={
            dueCount > 0
              ? t('today.collectedOfDue', {target})
              : t('today.collected')
          }
          value={formatPaise(collectedAmount)}
        />
      ) : (
        <Figure
          variant="display"
          label={
            dueCount > 0
              ? t('today.dueFrom', {count: dueCount})
              : t('today.nothingDue')
          }
          value={target}
        />
      )}
      {day && dueCount > 0 && (
        <ProgressBar
          label={t('today.collected')}
          value={collectedAmount}
          total={route.targetAmount}
        />
      )}
      {children}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  date: {
    minWidth: sizes.touchTarget,
    borderColor: colors.text,
    borderRadius: radii.chip,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
