import {buildDaySessionId} from '@dinavaravu/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {ClusteredMap} from '../../components/common/ClusteredMap';
import {QueryContent} from '../../components/common/QueryContent';
import {
  Avatar,
  Column,
  EmptyState,
  ListRow,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import {useDashboard} from '../../features/dashboard/useDashboard';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {AppScreenProps} from '../../navigation/types';
import type {MapMarker} from '../../services/map';
import {useAppSelector} from '../../store/hooks';
import {colors} from '../../theme';
import {getInitials} from '../../utils/getInitials';

function listMarkers(agents: Schemas['AgentProgress'][]): MapMarker[] {
  return agents.flatMap(({agentId, name, lastPosition}) =>
    lastPosition
      ? {
          id: agentId,
          lat: lastPosition.lat,
          lng: lastPosition.lng,
          title: name,
          label: getInitials(name),
          backgroundColor: colors.brand,
          labelColor: colors.text,
        }
      : [],
  );
}

export const AgentMapScreen: FC<AppScreenProps<'AgentMap'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const query = useDashboard();
  const today = useAppSelector(selectBusinessDate);
  const agents = query.data?.agents;
  const markers = useMemo(() => listMarkers(agents ?? []), [agents]);

  const openDay = (agentId: string): void =>
    navigation.navigate('DayDetail', {
      daySessionId: buildDaySessionId(agentId, query.data?.date ?? today),
    });

  const queryState = (
    <QueryContent query={query}>
      {() =>
        markers.length === 0 && (
          <EmptyState
            isCompact
            icon={MapPinOff}
            title={t('dashboard.map.emptyTitle')}
            message={t('dashboard.map.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('dashboard.map.title')}
          subtitle={t('dashboard.map.subtitle')}
        />
      }>
      {markers.length > 0 && (
        <ClusteredMap markers={markers} onMarkerPress={openDay} />
      )}
      <Column isFlexible>
        <ScreenList
          variant="grouped"
          data={agents ?? []}
          keyExtractor={agent => agent.agentId}
          renderItem={({item: {agentId, name, lastPosition}}) => (
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={
                lastPosition
                  ? `${lastPosition.customerName} · ${formatTime(lastPosition.recordedAt)}`
                  : t('dashboard.map.noPosition')
              }
              onPress={() => openDay(agentId)}
            />
          )}
          ListHeaderComponent={
            markers.length === 0 || query.isError ? queryState : null
          }
        />
      </Column>
    </Screen>
  );
};
