import {listRouteOrderShifts} from '@dinavaravu/domain';
import {FIRST_POSITION, resolveRouteOrder} from './routePosition';

const LINE = [
  {id: 'a', routeOrder: 0},
  {id: 'b', routeOrder: 1},
  {id: 'c', routeOrder: 2},
  {id: 'd', routeOrder: 7},
];

test.each([
  ['d', FIRST_POSITION, 'dabc'],
  ['d', 'a', 'adbc'],
  ['a', 'b', 'bacd'],
  ['a', 'd', 'bcda'],
])('moving %s to position %s gives %s', (id, position, expectedOrder) => {
  const moved = {id, routeOrder: resolveRouteOrder(LINE, position)};
  const changes = [moved, ...listRouteOrderShifts(LINE, moved)];

  const order = LINE.map(
    customer => changes.find(change => change.id === customer.id) ?? customer,
  )
    .sort((first, second) => first.routeOrder - second.routeOrder)
    .map(customer => customer.id);

  expect(order.join('')).toBe(expectedOrder);
});
