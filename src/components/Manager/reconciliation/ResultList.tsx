import {formatCount} from '@dinavaravu/domain';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Reconciliation,
  useReconciliationItems,
} from '../../../features/reconciliations/queries';
import {
  getMostUrgentStatus,
  STATUSES_BY_URGENCY,
} from '../../../features/reconciliations/statuses';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {NextPageFooter} from '../../common/NextPageFooter';
import {QueryContent} from '../../common/QueryContent';
import {Banner, ChipRow, EmptyState, ScreenList, Text} from '../../ui';
import {ResultItemRow} from './ResultItemRow';
import {ResultSummaryCard} from './ResultSummaryCard';
import {STATUS_STYLES} from './statusStyles';

type Props = {
  result: Reconciliation;
  onOpenDay: (daySessionId: string) => void;
};

export const ResultList: FC<Props> = ({result, onOpenDay}) => {
  const {t} = useTranslation();
  const [status, setStatus] = useState(getMostUrgentStatus(result));
  const query = useReconciliationItems(result.id, status);
  const refreshProps = useSyncRefresh(query.refetch);
  const statusOptions = STATUSES_BY_URGENCY.map(value => ({
    value,
    label: `${t(`reconciliation.status.${value}`)} ${formatCount(result.totals[value].count)}`,
  }));
  return (
    <ScreenList
      {...refreshProps}
      variant="grouped"
      data={query.data ?? []}
      keyExtractor={item => String(item.id)}
      renderItem={({item}) => (
        <ResultItemRow item={item} onOpenDay={onOpenDay} />
      )}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={
        <>
          <ResultSummaryCard totals={result.totals} />
          {result.foundEarlierCount > 0 && (
            <Banner
              message={t('reconciliation.foundEarlier', {
                count: result.foundEarlierCount,
              })}
            />
          )}
          <ChipRow
            label={t('reconciliation.statusFilter')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
          <QueryContent query={query}>
            {items =>
              items.length > 0 ? (
                <Text variant="caption" tone="secondary">
                  {t(`reconciliation.hint.${status}`)}
                </Text>
              ) : (
                <EmptyState
                  isCompact
                  icon={STATUS_STYLES[status].icon}
                  tone="plain"
                  title={t(`reconciliation.empty.${status}`)}
                />
              )
            }
          </QueryContent>
        </>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
};
