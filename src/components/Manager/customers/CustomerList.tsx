import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import {type FC, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useCustomerSearch} from '../../../features/customers/useCustomerSearch';
import {useHasStatusBanner} from '../../../features/sync/useHasStatusBanner';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {StatusBanners} from '../../common/StatusBanners';
import {EmptyState, NoResultsState, ScreenList} from '../../ui';
import {CustomerRow} from './CustomerRow';

type Props = {query: string; lineId: string | undefined};

const renderCustomer: ListRenderItem<Schemas['Customer']> = ({item}) => (
  <CustomerRow customer={item} />
);

export const CustomerList: FC<Props> = ({query, lineId}) => {
  const {t} = useTranslation();
  const refreshProps = useSyncRefresh();
  const hasBanner = useHasStatusBanner();
  const {matches, loadNextPage} = useCustomerSearch(query, lineId);
  const listRef = useRef<FlashListRef<Schemas['Customer']>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, lineId]);

  return (
    <ScreenList
      {...refreshProps}
      ref={listRef}
      variant="grouped"
      data={matches}
      keyExtractor={customer => customer.id}
      renderItem={renderCustomer}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={hasBanner ? StatusBanners : null}
      ListEmptyComponent={
        query.trim() ? (
          <NoResultsState />
        ) : (
          <EmptyState isCompact icon={Users} title={t('lines.noCustomers')} />
        )
      }
    />
  );
};
