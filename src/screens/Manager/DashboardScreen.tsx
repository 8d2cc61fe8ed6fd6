import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../components/common/QueryContent';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {AgentList} from '../../components/Manager/dashboard/AgentList';
import {AgentsHeading} from '../../components/Manager/dashboard/AgentsHeading';
import {AttentionList} from '../../components/Manager/dashboard/AttentionList';
import {CollectionHero} from '../../components/Manager/dashboard/CollectionHero';
import {
  FirstStepsGuide,
  FirstStepsHero,
} from '../../components/Manager/dashboard/FirstStepsGuide';
import {NoAgentsState} from '../../components/Manager/dashboard/NoAgentsState';
import {OwnDayCard} from '../../components/Manager/dashboard/OwnDayCard';
import {IconButton, Screen, Skeleton, TabHeader} from '../../components/ui';
import {
  selectFirstSteps,
  selectHasOwnDay,
  selectUnassignedLines,
} from '../../features/dashboard/selectors';
import {useDashboard} from '../../features/dashboard/useDashboard';
import {selectTodayStatus} from '../../features/daySessions/selectors';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {ManagerTabProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {radii} from '../../theme';
import {preventLineBreaks} from '../../utils/preventLineBreaks';

const HERO_HEIGHT = 166;

export const DashboardScreen: FC<ManagerTabProps<'Dashboard'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {formatDay, formatDayMonth, formatTime} = useDateFormat();
  const query = useDashboard();
  const refreshProps = useSyncRefresh(query.refetch);
  const today = useAppSelector(selectBusinessDate);
  const pendingSteps = useAppSelector(selectFirstSteps);
  const unassignedLines = useAppSelector(selectUnassignedLines);
  const hasOwnDay = useAppSelector(selectHasOwnDay);
  const ownDayStatus = useAppSelector(selectTodayStatus);
  // The poll is ahead of the cache when another manager has just finished the steps.
  const firstSteps = query.data?.customerCount ? null : pendingSteps;
  const dashboard = firstSteps ? undefined : query.data;

  const header = (
    <TabHeader
      title={t('tabs.dashboard')}
      subtitle={
        dashboard
          ? t('dashboard.asOf', {
              date: formatDayMonth(dashboard.date),
              time: preventLineBreaks(formatTime(dashboard.serverTime)),
            })
          : formatDay(today)
      }
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon={ChartColumn}
            label={t('dashboard.reports')}
            onPress={() => navigation.navigate('Reports')}
          />
        </>
      }>
      {firstSteps && <FirstStepsHero steps={firstSteps} />}
      {dashboard && <CollectionHero dashboard={dashboard} />}
      {!firstSteps && !dashboard && !query.isFetched && (
        <Skeleton height={HERO_HEIGHT} radius={radii.hero} />
      )}
    </TabHeader>
  );

  return (
    <Screen isScrollable={false}>
      <AgentList dashboard={dashboard} header={header} {...refreshProps}>
        <StatusBanners />
        {hasOwnDay && (
          <OwnDayCard
            status={ownDayStatus}
            onPress={() => navigation.navigate('AgentTabs')}
          />
        )}
        {firstSteps ? (
          <FirstStepsGuide steps={firstSteps} />
        ) : (
          <QueryContent query={query}>
            {data => (
              <>
                <AttentionList
                  dashboard={data}
                  unassignedLines={unassignedLines}
                />
                {data.agents.length > 0 ? <AgentsHeading /> : <NoAgentsState />}
              </>
            )}
          </QueryContent>
        )}
      </AgentList>
    </Screen>
  );
};
