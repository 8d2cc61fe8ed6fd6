import {formatPaise} from '@dinavaravu/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Avatar, Badge, Row} from '../../ui';
import {ProgressCard} from './ProgressCard';

type Props = {agent: Schemas['AgentReport']; onPress: () => void};

/** Shows shortages and excesses apart, because their sum would hide both. */
export const AgentReportCard: FC<Props> = ({agent, onPress}) => {
  const {t} = useTranslation();
  const {shortAmount, excessAmount, expenseTotal} = agent;
  return (
    <ProgressCard
      title={agent.name}
      subtitle={t('reports.agents.dayCount', {count: agent.dayCount})}
      leading={<Avatar name={agent.name} />}
      figures={agent}
      onPress={onPress}>
      <Row isWrapping gap="xs">
        <Badge
          tone="neutral"
          label={t('reports.visitCount', {count: agent.visitedCount})}
        />
        <Badge
          tone="neutral"
          label={t('reports.skipCount', {count: agent.skippedCount})}
        />
        {expenseTotal > 0 && (
          <Badge
            tone="neutral"
            label={`${t('day.expenses')} ${formatPaise(expenseTotal)}`}
          />
        )}
        {shortAmount > 0 && (
          <Badge
            tone="danger"
            icon={TriangleAlert}
            label={t('reports.agents.short', {
              amount: formatPaise(shortAmount),
            })}
          />
        )}
        {excessAmount > 0 && (
          <Badge
            tone="warning"
            label={t('reports.agents.excess', {
              amount: formatPaise(excessAmount),
            })}
          />
        )}
      </Row>
    </ProgressCard>
  );
};
