import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Badge, Card, ProgressBar, Row, Text} from '../../ui';
import {AgentAmountRow} from '../review/AgentAmountRow';
import {describeDayStatus} from '../review/describeDayStatus';

type Props = {
  agent: Schemas['AgentProgress'];
  nowMs: number;
  onPress: () => void;
};

export const AgentCard: FC<Props> = ({agent, nowMs, onPress}) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useDateFormat();
  const {visitedCount, customerCount, skippedCount, noLocationCount} = agent;
  return (
    <Card onPress={onPress}>
      <AgentAmountRow
        name={agent.name}
        subtitle={
          agent.lastSyncedAt
            ? t('dashboard.synced', {
                age: formatRelativeTime(agent.lastSyncedAt, nowMs),
              })
            : t('dashboard.neverSynced')
        }
        amount={agent.cashCollected + agent.upiCollected}
        amountCaption={
          agent.targetAmount > 0
            ? t('dashboard.ofDue', {amount: formatPaise(agent.targetAmount)})
            : t('review.collected')
        }
      />
      <ProgressBar
        value={visitedCount}
        total={customerCount}
        label={t('dashboard.visits')}
      />
      <Row isWrapping gap="md" justify="space-between" style={styles.captions}>
        <Text variant="caption" weight="medium">
          {t('dashboard.visitsDone', {visitedCount, customerCount})}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('dashboard.byMethod', {
            cash: formatPaise(agent.cashCollected),
            upi: formatPaise(agent.upiCollected),
          })}
        </Text>
      </Row>
      <Row isWrapping gap="xs">
        <Badge {...describeDayStatus(t, agent.dayStatus)} />
        {skippedCount > 0 && (
          <Badge label={t('dashboard.skips', {count: skippedCount})} />
        )}
        {noLocationCount > 0 && (
          <Badge
            tone="warning"
            label={t('dashboard.noLocation', {entryCount: noLocationCount})}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({captions: {rowGap: 0}});
