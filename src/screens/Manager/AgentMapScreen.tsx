import {buildDaySessionId} from '@dinavaravu/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {QueryContent} from '../../components/common/QueryContent';
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
} from '../../components/ui';
import {useDashboard} from '../../features/dashboard/useDashboard';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useServices} from '../../hooks/useServices';
import type {AppScreenProps} from '../../navigation/types';
import type {MapMarker} from '../../services/map';
import {useAppSelector} from '../../store/hooks';
import {colors, spacing} from '../../theme';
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
  const {MapView} = useServices().map;
  const query = useDashboard();
  const today = useAppSelector(selectBusinessDate);
  const markers = listMarkers(query.data?.agents ?? []);

  const openDay = (agentId: string): void =>
    navigation.navigate('DayDetail', {
      daySessionId: buildDaySessionId(agentId, query.data?.date ?? today),
    });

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
        <View style={styles.half}>
          <MapView markers={markers} onMarkerPress={openDay} />
        </View>
      )}
      <ScrollView style={styles.half} contentContainerStyle={styles.content}>
        <QueryContent query={query}>
          {({agents}) => (
            <>
              {markers.length === 0 && (
                <EmptyState
                  isCompact
                  icon={MapPinOff}
                  title={t('dashboard.map.emptyTitle')}
                  message={t('dashboard.map.emptyMessage')}
                />
              )}
              <ListCard>
                {agents.map(({agentId, name, lastPosition}) => (
                  <ListRow
                    key={agentId}
                    leading={<Avatar name={name} />}
                    title={name}
                    subtitle={
                      lastPosition
                        ? `${lastPosition.customerName} · ${formatTime(lastPosition.recordedAt)}`
                        : t('dashboard.map.noPosition')
                    }
                    onPress={() => openDay(agentId)}
                  />
                ))}
              </ListCard>
            </>
          )}
        </QueryContent>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  half: {flex: 1},
  content: {gap: spacing.md, padding: spacing.gutter},
});
