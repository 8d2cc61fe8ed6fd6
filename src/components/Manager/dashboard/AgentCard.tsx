import {buildDaySessionId, formatPaise} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Badge, Card, Column, Divider, ProgressBar, Row, Text} from '../../ui';
import {AgentAmountRow} from '../review/AgentAmountRow';
import {describeDayStatus} from '../review/describeDayStatus';

type Props = {
  agent: Schemas['AgentProgress'];
  date: string;
  nowMs: number;
};

export const AgentCard = memo<Props>(({agent, date, nowMs}) => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatRelativeTime} = useDateFormat();
  const {visitedCount, customerCount, skippedCount, noLocationCount} = agent;
  const daySessionId = buildDaySessionId(agent.agentId, date);
  return (
    <Card onPress={() => navigate('DayDetail', {daySessionId})}>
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
      <Text variant="caption" tone="secondary">
        {t('dashboard.byMethod', {
          cash: formatPaise(agent.cashCollected),
          upi: formatPaise(agent.upiCollected),
        })}
      </Text>
      <Divider />
      <Row gap="md">
        <Text variant="caption" weight="medium" style={styles.visits}>
          {t('dashboard.visitsDone', {visitedCount, customerCount})}
        </Text>
        <Column isFlexible>
          <ProgressBar
            // A recycled card must not animate from another agent's progress.
            key={agent.agentId}
            value={visitedCount}
            total={customerCount}
            label={t('dashboard.visits')}
          />
        </Column>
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
});

// The minimum width aligns the bars of all cards.
const styles = StyleSheet.create({visits: {minWidth: '45%', maxWidth: '70%'}});
