import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {PreviousDay} from '../../components/Agent/today/PreviousDay';
import {TodayAction} from '../../components/Agent/today/TodayAction';
import {TodayBanners} from '../../components/Agent/today/TodayBanners';
import {TodayHero} from '../../components/Agent/today/TodayHero';
import {TodayLines} from '../../components/Agent/today/TodayLines';
import {TodayTotals} from '../../components/Agent/today/TodayTotals';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {Logo, Screen, TabHeader} from '../../components/ui';
import {selectTodaySessionId} from '../../features/daySessions/selectors';
import {
  selectBusiness,
  selectCurrentStaff,
} from '../../features/records/cacheSelectors';
import {selectTodayOverview} from '../../features/route/selectTodayOverview';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {AgentTabProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {sizes} from '../../theme';

export const TodayScreen: FC<AgentTabProps<'Today'>> = ({navigation}) => {
  const {t} = useTranslation();
  const businessName = useAppSelector(state => selectBusiness(state).name);
  const staff = useAppSelector(selectCurrentStaff);
  const today = useAppSelector(selectBusinessDate);
  const daySessionId = useAppSelector(selectTodaySessionId);
  const overview = useFocusedSelector(selectTodayOverview);
  const refreshProps = useSyncRefresh();
  const {day, previousDay, route} = overview;

  const openRoute = (): void => navigation.navigate('Route');
  const openEarlierDay = (id: string): void =>
    navigation.navigate('EarlierDay', {daySessionId: id});

  const header = (
    <TabHeader
      leading={<Logo size={sizes.tile} />}
      title={businessName}
      subtitle={t(`domain.role.${staff.role}`)}
      actions={<SyncBadge />}>
      <TodayHero overview={overview} staffName={staff.name} date={today}>
        <TodayAction
          overview={overview}
          onVisit={customerId =>
            navigation.navigate('Visit', {customerId, daySessionId})
          }
          onOpenRoute={openRoute}
          onOpenClose={() => navigation.navigate('Day', {section: 'close'})}
        />
      </TodayHero>
    </TabHeader>
  );

  return (
    <Screen header={header} isHeaderScrollable {...refreshProps}>
      <StatusBanners />
      <TodayBanners overview={overview} onOpenEarlierDay={openEarlierDay} />
      {day && <TodayTotals totals={day.totals} route={route} />}
      <TodayLines lines={route.lines} onOpenRoute={openRoute} />
      {previousDay && (
        <PreviousDay day={previousDay} today={today} onOpen={openEarlierDay} />
      )}
    </Screen>
  );
};
