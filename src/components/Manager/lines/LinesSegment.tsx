import type {ListRenderItem} from '@shopify/flash-list';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Route from 'lucide-react-native/icons/route';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {selectLines} from '../../../features/records/lineSelectors';
import {useHasStatusBanner} from '../../../features/sync/useHasStatusBanner';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {StatusBanners} from '../../common/StatusBanners';
import {Button, EmptyState, Screen, ScreenList} from '../../ui';
import {CustomersHeader, type SegmentProps} from '../customers/CustomersHeader';
import {LineCard} from './LineCard';

const renderLine: ListRenderItem<Schemas['Line']> = ({item}) => (
  <LineCard line={item} />
);

export const LinesSegment: FC<SegmentProps> = ({onSegmentChange}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const refreshProps = useSyncRefresh();
  const hasBanner = useHasStatusBanner();
  const isReadOnly = useReadOnlyReason() !== null;
  const lines = useAppSelector(selectLines);

  const header = (
    <CustomersHeader segment="lines" onSegmentChange={onSegmentChange} />
  );
  const addButton = (
    <Button
      icon={CirclePlus}
      label={t('lines.add')}
      isDisabled={isReadOnly}
      onPress={() => navigation.navigate('LineForm')}
    />
  );

  return lines.length === 0 ? (
    <Screen header={header}>
      <StatusBanners />
      <EmptyState
        icon={Route}
        title={t('lines.emptyTitle')}
        message={t('lines.emptyMessage')}>
        {addButton}
      </EmptyState>
    </Screen>
  ) : (
    <Screen isScrollable={false} header={header} footer={addButton}>
      <ScreenList
        {...refreshProps}
        data={lines}
        keyExtractor={line => line.id}
        renderItem={renderLine}
        ListHeaderComponent={hasBanner ? StatusBanners : null}
      />
    </Screen>
  );
};
