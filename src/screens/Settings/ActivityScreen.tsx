import ScrollText from 'lucide-react-native/icons/scroll-text';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {readResponse} from '../../api/readResponse';
import {NextPageFooter} from '../../components/common/NextPageFooter';
import {QueryContent} from '../../components/common/QueryContent';
import {ActivityCard} from '../../components/Settings/activity/ActivityCard';
import {
  ChipRow,
  EmptyState,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import {useWorkspace} from '../../features/workspace/useWorkspace';
import {usePagedQuery} from '../../hooks/usePagedQuery';

const FILTERS = ['all', 'money', 'customers', 'office'] as const;

export const ActivityScreen: FC = () => {
  const {t} = useTranslation();
  const {api} = useWorkspace();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const category = filter === 'all' ? undefined : filter;
  const query = usePagedQuery(['activity', filter], offset =>
    readResponse(api.GET('/activity', {params: {query: {offset, category}}})),
  );
  const refreshProps = useSyncRefresh(query.refetch);

  const header = (
    <StackHeader title={t('activity.title')} subtitle={t('activity.subtitle')}>
      <ChipRow
        label={t('activity.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`activity.filter.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </StackHeader>
  );

  if (!query.data?.length) {
    return (
      <Screen header={header} {...refreshProps}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon={ScrollText}
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        key={filter}
        data={query.data}
        keyExtractor={activity => String(activity.id)}
        renderItem={({item}) => <ActivityCard activity={item} />}
        ListHeaderComponent={
          query.error && <QueryContent query={query}>{() => null}</QueryContent>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={query.loadNextPage}
        {...refreshProps}
      />
    </Screen>
  );
};
