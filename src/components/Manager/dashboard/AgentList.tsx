import {buildDaySessionId} from '@dinavaravu/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapIcon from 'lucide-react-native/icons/map';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, Column, EmptyState, SectionHeader} from '../../ui';
import {AgentCard} from './AgentCard';

type Props = {dashboard: Schemas['Dashboard']};

export const AgentList = memo<Props>(({dashboard}) => {
  const {agents, date, serverTime} = dashboard;
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  if (agents.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={CalendarCheck}
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}>
        <Button
          label={t('dashboard.steps.assignment.action')}
          onPress={() => navigate('ManagerTabs', {screen: 'Assign'})}
        />
      </EmptyState>
    );
  }
  return (
    <Column>
      <SectionHeader
        title={t('dashboard.agents')}
        trailing={
          <Button
            variant="link"
            icon={MapIcon}
            label={t('dashboard.map.open')}
            onPress={() => navigate('AgentMap')}
          />
        }
      />
      <Column gap="md">
        {agents.map(agent => (
          <AgentCard
            key={agent.agentId}
            agent={agent}
            nowMs={Date.parse(serverTime)}
            onPress={() =>
              navigate('DayDetail', {
                daySessionId: buildDaySessionId(agent.agentId, date),
              })
            }
          />
        ))}
      </Column>
    </Column>
  );
});
