import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../components/common/QueryContent';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {AgentList} from '../../components/Manager/dashboard/AgentList';
import {AttentionList} from '../../components/Manager/dashboard/AttentionList';
import {CollectionHero} from '../../components/Manager/dashboard/CollectionHero';
import {
  FirstStepsGuide,
  FirstStepsHero,
} from '../../components/Manager/dashboard/FirstStepsGuide';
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

const HERO_HEIGHT = 166;

export const DashboardScreen: FC<ManagerTabProps<'Dashboard'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const query = useDashboard();
  const refreshProps = useSyncRefresh(query.refetch);
  const today = useAppSelector(selectBusinessDate);
  const pendingSteps = useAppSelector(selectFirstSteps);
  const unassignedLines = useAppSelector(selectUnassignedLines);
  const hasOwnDay = useAppSelector(selectHasOwnDay);
  const ownDayStatus = useAppSelector(selectTodayStatus);
  // The poll is ahead of the cache when another manager has just finished the steps.
  const firstSteps = query.data?.customerCount ? null : pendingSteps;

  const header = (
    <TabHeader
      title={t('tabs.dashboard')}
      subtitle={formatDay(query.data?.date ?? today)}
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
      {firstSteps ? (
        <FirstStepsHero steps={firstSteps} />
      ) : (
        <>
          {query.data && <CollectionHero dashboard={query.data} />}
          {!query.isFetched && (
            <Skeleton height={HERO_HEIGHT} radius={radii.hero} />
          )}
        </>
      )}
    </TabHeader>
  );

  return (
    <Screen isHeaderScrollable header={header} {...refreshProps}>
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
          {dashboard => (
            <>
              <AttentionList
                dashboard={dashboard}
                unassignedLines={unassignedLines}
              />
              <AgentList dashboard={dashboard} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
};
