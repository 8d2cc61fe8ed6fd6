import {formatPaise} from '@dinavaravu/domain';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText, Card, ProgressBar, Row, Text} from '../../ui';
import {PercentBadge} from './PercentBadge';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  figures: {collectedAmount: number; targetAmount: number};
  onPress: () => void;
  children?: ReactNode;
};

/** Shows what a day, a line or an agent collected against its due. */
export const ProgressCard: FC<Props> = ({
  title,
  subtitle,
  leading,
  figures,
  onPress,
  children,
}) => {
  const {t} = useTranslation();
  const {collectedAmount, targetAmount} = figures;
  return (
    <Card onPress={onPress}>
      <Row isWrapping>
        {leading}
        <View style={styles.titles}>
          <Text variant="label" weight="semiBold">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <PercentBadge figures={figures} />
      </Row>
      <Row isWrapping gap="xs" align="baseline" justify="space-between">
        <AmountText variant="heading" paise={collectedAmount} />
        <Text variant="caption" tone="secondary">
          {targetAmount > 0
            ? `${t('reports.due')} ${formatPaise(targetAmount)}`
            : t('reports.nothingDue')}
        </Text>
      </Row>
      {targetAmount > 0 && (
        <ProgressBar
          label={t('reports.chartLabel')}
          value={collectedAmount}
          total={targetAmount}
        />
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({titles: {flex: 1, minWidth: 110}});
