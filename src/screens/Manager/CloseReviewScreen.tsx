import {useFocusEffect} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {type FC, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncBadge} from '../../components/common/SyncBadge';
import {CloseCard} from '../../components/Manager/review/CloseCard';
import {PagedCardList} from '../../components/Manager/review/PagedCardList';
import {
  EmptyState,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components/ui';
import {useDashboard} from '../../features/dashboard/useDashboard';
import {useCloses} from '../../features/review/queries';
import {selectBusinessDate} from '../../features/sync/selectors';
import type {ManagerTabProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

const STATUSES = ['submitted', 'open', 'approved'] as const;

export const CloseReviewScreen: FC<ManagerTabProps<'CloseReview'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const today = useAppSelector(selectBusinessDate);
  const status = route.params?.status ?? 'submitted';
  const query = useCloses(status);
  const {refetch} = query;
  const awaitingCount = useDashboard().data?.awaitingReviewCount;

  // The list reloads when the tab comes into view and when the polled count changes.
  useFocusEffect(
    useCallback(() => {
      if (awaitingCount !== undefined) {
        refetch({cancelRefetch: false});
      }
    }, [awaitingCount, refetch]),
  );

  const header = (
    <TabHeader
      title={t('review.title')}
      subtitle={
        awaitingCount
          ? t('review.awaitingCount', {closeCount: awaitingCount})
          : null
      }
      actions={<SyncBadge />}>
      <SegmentedControl
        label={t('review.title')}
        options={STATUSES.map(value => ({
          value,
          label: t(`review.list.${value}.label`),
        }))}
        value={status}
        onChange={value => navigation.setParams({status: value})}
      />
    </TabHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedCardList
        key={status}
        query={query}
        renderItem={({item}) => <CloseCard close={item} today={today} />}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t(`review.list.${status}.emptyTitle`)}
            message={t(`review.list.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};
