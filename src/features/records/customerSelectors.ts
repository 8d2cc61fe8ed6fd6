import {
  getCoordinates,
  getLastRouteOrder,
  groupBy,
  listRouteOrderShifts,
} from '@dinavaravu/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {OutboxItem} from '../../store/outboxItem';
import {indexById} from '../../utils/records';
import {createLocalItemsSelector} from '../outbox/selectors';
import {applyEdit, listUndeleted} from './applyEdit';
import {selectCache} from './cacheSelectors';

type Customer = Schemas['Customer'];

/** Gives `customer` the requested position on its line, or the last one. */
function positionCustomer(
  customersById: Map<string, Customer>,
  customer: Customer,
  requestedOrder?: number,
): void {
  const lineCustomers = listUndeleted(customersById).filter(
    ({id, lineId}) => lineId === customer.lineId && id !== customer.id,
  );
  const positioned = {
    ...customer,
    routeOrder: requestedOrder ?? getLastRouteOrder(lineCustomers) + 1,
  };
  for (const changed of [
    positioned,
    ...listRouteOrderShifts(lineCustomers, positioned),
  ]) {
    customersById.set(changed.id, changed);
  }
}

function applyCustomerEdit(
  customersById: Map<string, Customer>,
  item: OutboxItem<'customer'>,
): void {
  const previousLineId = customersById.get(item.entityId)?.lineId;
  applyEdit(customersById, item, values => ({
    id: item.entityId,
    phone: null,
    address: null,
    lat: null,
    lng: null,
    routeOrder: 0,
    photoKey: null,
    deletedAt: null,
    ...values,
  }));
  const customer = customersById.get(item.entityId);
  const requestedOrder =
    item.payload.operation === 'delete'
      ? undefined
      : item.payload.values.routeOrder;
  if (
    customer &&
    (customer.lineId !== previousLineId || requestedOrder !== undefined)
  ) {
    positionCustomer(customersById, customer, requestedOrder);
  }
}

/** Includes deleted customers, whom entries may still refer to. */
export const selectCustomersById = createSelector(
  [
    (state: RootState) => selectCache(state).customers,
    createLocalItemsSelector('customer', 'customerPin'),
  ],
  (cachedCustomers, items) => {
    const customersById = indexById(cachedCustomers);
    for (const item of items) {
      const customer = customersById.get(item.entityId);
      if (item.entityType === 'customer') {
        applyCustomerEdit(customersById, item);
      } else if (customer && !getCoordinates(customer)) {
        customersById.set(customer.id, {...customer, ...item.payload});
      }
    }
    return customersById;
  },
);

export const selectCustomers = createSelector(
  [selectCustomersById],
  customersById => listUndeleted(customersById),
);

/** Each list is in route order. */
export const selectCustomersByLineId = createSelector(
  [selectCustomers],
  customers =>
    groupBy(
      [...customers].sort(
        (first, second) => first.routeOrder - second.routeOrder,
      ),
      customer => customer.lineId,
    ),
);

/** Each customer's position on their line, from 1. `routeOrder` itself has gaps after a move or a deletion. */
export const selectRouteNumbersById = createSelector(
  [selectCustomersByLineId],
  customersByLineId =>
    new Map(
      [...customersByLineId.values()].flatMap(customers =>
        customers.map(({id}, index) => [id, index + 1] as const),
      ),
    ),
);
