import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useSaveChange} from '../../components/Manager/edits/useSaveChange';
import {PositionSheet} from '../../components/Manager/lines/PositionSheet';
import {
  RouteOrderList,
  SECTION_SIZE,
} from '../../components/Manager/lines/RouteOrderList';
import {ChipRow, type Option, Screen, StackHeader} from '../../components/ui';
import {resolveRouteOrder} from '../../features/customers/routePosition';
import {selectLineCustomers} from '../../features/customers/selectors';
import {selectLinesById} from '../../features/records/lineSelectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

type Customer = Schemas['Customer'];

/** Each value is the index of a section's first customer. */
function listSectionOptions(customerCount: number): Option[] {
  return Array.from(
    {length: Math.ceil(customerCount / SECTION_SIZE)},
    (_, sectionIndex) => {
      const startIndex = sectionIndex * SECTION_SIZE;
      const lastNumber = Math.min(startIndex + SECTION_SIZE, customerCount);
      return {
        value: String(startIndex),
        label: [...new Set([startIndex + 1, lastNumber])].join('–'),
      };
    },
  );
}

export const RouteOrderScreen: FC<AppScreenProps<'RouteOrder'>> = ({route}) => {
  const {t} = useTranslation();
  const {lineId} = route.params;
  const queueChange = useSaveChange();
  const isReadOnly = useReadOnlyReason() !== null;
  const lineName = useAppSelector(
    state => selectLinesById(state).get(lineId)?.name,
  );
  const customers = useAppSelector(state => selectLineCustomers(state, lineId));
  const [startIndex, setStartIndex] = useState(0);
  const [failureCount, setFailureCount] = useState(0);
  const [selectedCustomer, setSelectedCustomer] = useState<Customer | null>(
    null,
  );

  const moveCustomer = ({id, name}: Customer, position: string): void => {
    const values = {routeOrder: resolveRouteOrder(customers, position)};
    const isSaved = queueChange(
      {
        entityType: 'customer',
        entityId: id,
        payload: {operation: 'update', values},
      },
      t('lines.order.moved', {name}),
    );
    if (!isSaved) {
      setFailureCount(count => count + 1);
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('lines.order.title')} subtitle={lineName}>
          {customers.length > SECTION_SIZE && (
            <ChipRow
              label={t('lines.order.sections')}
              options={listSectionOptions(customers.length)}
              value={String(startIndex)}
              onChange={value => setStartIndex(Number(value))}
            />
          )}
        </StackHeader>
      }>
      <RouteOrderList
        // The grid keeps a dropped row where it is, so a failed save must remount it.
        key={`${startIndex}-${failureCount}`}
        customers={customers}
        startIndex={startIndex}
        isDisabled={isReadOnly}
        onMove={moveCustomer}
        onMovePress={setSelectedCustomer}
      />
      {selectedCustomer && (
        <PositionSheet
          customer={selectedCustomer}
          customers={customers}
          onChange={position => moveCustomer(selectedCustomer, position)}
          onClose={() => setSelectedCustomer(null)}
        />
      )}
    </Screen>
  );
};
