import CirclePlus from 'lucide-react-native/icons/circle-plus';
import X from 'lucide-react-native/icons/x';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCustomers} from '../../../features/records/customerSelectors';
import {selectLines} from '../../../features/records/lineSelectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useAppSelector} from '../../../store/hooks';
import {StatusBanners} from '../../common/StatusBanners';
import {Button, Chip, Column, Row, Screen, SearchField} from '../../ui';
import {CustomerList} from './CustomerList';
import {CustomersHeader, type SegmentProps} from './CustomersHeader';
import {LineFilterButton} from './LineFilterButton';
import {NoCustomersState} from './NoCustomersState';

export const CustomersSegment: FC<SegmentProps> = ({onSegmentChange}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnlyReason() !== null;
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasCustomers = useAppSelector(
    state => selectCustomers(state).length > 0,
  );
  const [query, setQuery] = useState('');
  const [lineId, setLineId] = useState<string>();
  const line = useAppSelector(selectLines).find(({id}) => id === lineId);

  if (!hasCustomers) {
    return (
      <Screen
        header={
          <CustomersHeader
            segment="customers"
            onSegmentChange={onSegmentChange}
          />
        }>
        <StatusBanners />
        <NoCustomersState />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <CustomersHeader segment="customers" onSegmentChange={onSegmentChange}>
          <Row>
            <Column isFlexible>
              <SearchField
                placeholder={t('customers.search')}
                value={query}
                onChangeText={setQuery}
              />
            </Column>
            <LineFilterButton lineId={line?.id} onChange={setLineId} />
          </Row>
          {line && (
            <Column align="flex-start">
              <Chip
                isSelected
                icon={X}
                label={line.name}
                accessibilityLabel={t('customers.clearFilter', {
                  name: line.name,
                })}
                onPress={() => setLineId(undefined)}
              />
            </Column>
          )}
        </CustomersHeader>
      }
      footer={
        !isKeyboardVisible && (
          <Button
            icon={CirclePlus}
            label={t('customers.add')}
            isDisabled={isReadOnly}
            onPress={() =>
              navigation.navigate('CustomerForm', {lineId: line?.id})
            }
          />
        )
      }>
      <CustomerList query={query} lineId={line?.id} />
    </Screen>
  );
};
