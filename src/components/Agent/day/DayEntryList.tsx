import {formatPaise} from '@dinavaravu/domain';
import type {ListRenderItem} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {type FC, memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectLoanCustomer} from '../../../features/day/selectLoanCustomer';
import type {Day} from '../../../features/daySessions/selectors';
import type {Entry} from '../../../features/records/moneyRecordSelectors';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {EmptyState, FigureRow, ScreenList, SummaryCard} from '../../ui';
import {DayBanners} from './DayBanners';
import {buildEntryView} from './dayRecords';
import {EntrySheet} from './EntrySheet';
import {RecordRow} from './RecordRow';

type RowProps = {entry: Entry; onOpenSheet: (entryId: string) => void};

const EntryRow = memo<RowProps>(({entry, onOpenSheet}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const customerName = useAppSelector(
    state => selectLoanCustomer(state, entry.loanAccountId)?.name,
  );
  const hasValidReceipt = entry.kind !== 'skip' && !entry.voidedAt;
  return (
    <RecordRow
      view={buildEntryView(t, entry, customerName)}
      onPress={() =>
        hasValidReceipt
          ? navigation.navigate('Receipt', {entryId: entry.id})
          : onOpenSheet(entry.id)
      }
    />
  );
});

/** The day's entries, newest first. */
export const DayEntryList: FC<{day: Day}> = ({day}) => {
  const {t} = useTranslation();
  const refreshProps = useSyncRefresh();
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const entries = useMemo(() => [...day.entries].reverse(), [day.entries]);
  const openEntry = entries.find(entry => entry.id === openEntryId);
  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({item}) => <EntryRow entry={item} onOpenSheet={setOpenEntryId} />,
    [],
  );

  return (
    <>
      <ScreenList
        {...refreshProps}
        variant="grouped"
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        ListHeaderComponent={
          <>
            <DayBanners session={day.session} />
            {entries.length > 0 && (
              <SummaryCard>
                <FigureRow
                  figures={[
                    {
                      label: t('day.cashCollected'),
                      value: formatPaise(day.totals.cashCollected),
                      variant: 'title',
                    },
                    {
                      label: t('domain.method.upi'),
                      value: formatPaise(day.totals.expectedUpi),
                      variant: 'title',
                    },
                  ]}
                />
              </SummaryCard>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t('day.noEntries')}
            message={t('day.noEntriesMessage')}
          />
        }
      />
      {openEntry && (
        <EntrySheet entry={openEntry} onClose={() => setOpenEntryId(null)} />
      )}
    </>
  );
};
