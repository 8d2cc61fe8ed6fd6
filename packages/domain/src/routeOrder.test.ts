import fc from 'fast-check';
import {getLastRouteOrder, listRouteOrderShifts} from './routeOrder';

fc.configureGlobal({seed: 1, numRuns: 300});

const buildLine = routeOrders =>
  routeOrders.map(routeOrder => ({id: `customer-${routeOrder}`, routeOrder}));

test('an insertion moves customers only as far as the next gap', () => {
  expect(
    listRouteOrderShifts(buildLine([1, 2, 3, 7]), {id: 'new', routeOrder: 2}),
  ).toEqual([
    {id: 'customer-2', routeOrder: 3},
    {id: 'customer-3', routeOrder: 4},
  ]);
});

test('a customer who keeps their position moves nobody', () => {
  const line = buildLine([1, 2, 3]);

  expect(listRouteOrderShifts(line, line[1])).toEqual([]);
});

test('positions stay unique after an insertion', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(15)).map(buildLine),
      fc.nat(15),
      (line, routeOrder) => {
        const inserted = {id: 'new', routeOrder};
        const positions = [
          ...line,
          inserted,
          ...listRouteOrderShifts(line, inserted),
        ];
        const ordersById = new Map(
          positions.map(position => [position.id, position.routeOrder]),
        );

        expect(new Set(ordersById.values()).size).toBe(line.length + 1);
      },
    ),
  );
});

test.each([
  [[], 0],
  [[4, 9, 2], 9],
])('the last position of %j is %i', (routeOrders, expected) => {
  expect(getLastRouteOrder(buildLine(routeOrders))).toBe(expected);
});
