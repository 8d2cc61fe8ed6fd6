import type {ListRenderItem} from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {type FC, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SYNC_STATUS_STYLES} from '../../components/common/SyncBadge';
import {SyncOverview} from '../../components/Settings/sync/SyncOverview';
import {UnsentItemCard} from '../../components/Settings/sync/UnsentItemCard';
import {
  Button,
  Column,
  EmptyState,
  Screen,
  ScreenList,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import {
  selectUnsentRows,
  type UnsentRow,
  type UnsentStatus,
} from '../../features/outbox/unsentRows';
import {selectLastSyncedAtMs} from '../../features/sync/selectors';
import {selectSyncSummary} from '../../features/sync/selectSyncSummary';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

const getSection = ({status, isPhoto}: UnsentRow): UnsentStatus | 'photos' =>
  status === 'pending' && isPhoto ? 'photos' : status;

export const SyncScreen: FC<AppScreenProps<'Sync'>> = () => {
  const {t} = useTranslation();
  const {formatDayMonth, formatTime} = useDateFormat();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const rows = useAppSelector(selectUnsentRows);
  const lastSyncedAtMs = useAppSelector(selectLastSyncedAtMs);
  const isCurrent = useAppSelector(
    state => selectSyncSummary(state).status === 'synced',
  );
  const subtitle =
    lastSyncedAtMs === null
      ? null
      : t('sync.lastSynced', {
          date: formatDayMonth(lastSyncedAtMs),
          time: formatTime(lastSyncedAtMs),
        });

  const renderRow = useCallback<ListRenderItem<UnsentRow>>(
    ({item: row, index}) => {
      const previousRow = rows[index - 1];
      const section = getSection(row);
      const isFirstInSection =
        !previousRow || getSection(previousRow) !== section;
      return (
        <Column gap="sm">
          {isFirstInSection && (
            <SectionHeader title={t(`sync.section.${section}`)} />
          )}
          <UnsentItemCard {...row} />
        </Column>
      );
    },
    [rows, t],
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sync.title')} subtitle={subtitle} />}
      footer={
        <Button
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      }>
      <ScreenList
        data={rows}
        keyExtractor={({item, isPhoto}) =>
          isPhoto ? `photo-${item.id}` : item.id
        }
        getItemType={row => row.status}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <StatusBanners />
            <SyncOverview />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            {...SYNC_STATUS_STYLES.synced}
            title={t(isCurrent ? 'sync.syncedTitle' : 'sync.nothingToSend')}
            message={t('sync.syncedMessage')}
          />
        }
      />
    </Screen>
  );
};
