import {buildLoanSchedule} from '@dinavaravu/domain';
import type {ListRenderItem} from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../api/errors';
import type {Schemas} from '../../../api/types';
import type {HistoryItem} from '../../../features/loans/loanHistory';
import {useLoanHistory} from '../../../features/loans/useLoanHistory';
import {
  selectBusiness,
  selectCurrentStaff,
} from '../../../features/records/cacheSelectors';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppSelector} from '../../../store/hooks';
import {NextPageFooter} from '../../common/NextPageFooter';
import {StatusBanners} from '../../common/StatusBanners';
import {
  Banner,
  EmptyState,
  ScreenList,
  SectionHeader,
  SkeletonList,
} from '../../ui';
import {RefusedEditBanner} from '../edits/RefusedEditBanner';
import {AdjustmentButton} from './AdjustmentButton';
import {CollectionCard} from './CollectionCard';
import {HistoryRow} from './HistoryRow';
import {LoanSummary} from './LoanSummary';

const renderHistoryItem: ListRenderItem<HistoryItem> = ({item}) => (
  <HistoryRow item={item} />
);

/** A loan's summary and collection card above its history. */
export const LoanLedger: FC<{loan: Schemas['LoanAccount']}> = ({loan}) => {
  const {t} = useTranslation();
  const {role} = useAppSelector(selectCurrentStaff);
  const {holidayDates} = useAppSelector(selectBusiness);
  const schedule = useMemo(
    () => buildLoanSchedule(loan, holidayDates),
    [loan, holidayDates],
  );
  const {history, query} = useLoanHistory(loan);
  const refreshProps = useSyncRefresh(query.refetch);
  // After a failure, only a press asks again.
  const loadNextPage = query.isError ? undefined : query.loadNextPage;

  return (
    <ScreenList
      {...refreshProps}
      variant="grouped"
      data={history.items}
      keyExtractor={item => item.id}
      renderItem={renderHistoryItem}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          <StatusBanners />
          <RefusedEditBanner recordIds={[loan.id]} />
          <LoanSummary loan={loan} schedule={schedule} />
          <CollectionCard
            schedule={schedule}
            history={history}
            isCalendar={loan.scheduleType === 'daily'}
            onHistoryNeeded={loadNextPage}
          />
          <SectionHeader
            title={t('loans.history.title')}
            trailing={
              role === 'owner' &&
              loan.status === 'active' && <AdjustmentButton loan={loan} />
            }
          />
          {query.isError && (
            <Banner
              tone="warning"
              icon={
                getErrorCode(query.error) === 'network_error'
                  ? WifiOff
                  : undefined
              }
              message={t(
                query.data ? 'loans.history.stale' : 'loans.history.cachedOnly',
              )}
              action={{label: t('common.retry'), onPress: query.refetch}}
            />
          )}
        </>
      }
      ListEmptyComponent={
        query.isPending ? (
          <SkeletonList rowCount={2} />
        ) : (
          <EmptyState
            isCompact
            icon={ReceiptText}
            title={t('loans.history.emptyTitle')}
            message={t('loans.history.emptyMessage')}
          />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
};
