import {useQuery} from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import UserX from 'lucide-react-native/icons/user-x';
import type {FC, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadPlan} from '../../../features/assignments/loadPlan';
import type {LinePlan} from '../../../features/assignments/plan';
import {selectPlanSources} from '../../../features/assignments/selectors';
import {useWorkspace} from '../../../features/workspace/useWorkspace';
import {useAppSelector} from '../../../store/hooks';
import {sizes} from '../../../theme';
import {QueryContent} from '../../common/QueryContent';
import {Avatar, Badge, Banner, ListCard, ListRow} from '../../ui';

export const PastAssignments: FC<{date: string}> = ({date}) => {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const sources = useAppSelector(selectPlanSources);
  const query = useQuery({
    queryKey: ['assignments', date],
    queryFn: () => loadPlan(api, sources, date),
  });

  const renderLine = ({
    line,
    agentId,
    isDefault,
    isScheduled,
  }: LinePlan): ReactElement => {
    const agent = sources.staffById.get(agentId ?? '');
    return (
      <ListRow
        key={line.id}
        icon={UserX}
        tone="neutral"
        leading={agent && <Avatar name={agent.name} size={sizes.tile} />}
        title={line.name}
        subtitle={
          agent?.name ??
          t(isScheduled ? 'assign.unassigned' : 'assign.unscheduled')
        }>
        {isDefault && <Badge icon={Repeat} label={t('assign.defaultAgent')} />}
      </ListRow>
    );
  };

  return (
    <>
      <Banner icon={Lock} message={t('assign.pastDate')} />
      <QueryContent query={query}>
        {plan => <ListCard>{plan.map(renderLine)}</ListCard>}
      </QueryContent>
    </>
  );
};
