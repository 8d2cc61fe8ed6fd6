type RoutePosition = {id: string; routeOrder: number};

/**
 * Returns the new positions of the customers that must move down so that `inserted` can take
 * its `routeOrder`. `lineCustomers` are the customers of the same line.
 */
export function listRouteOrderShifts(
  lineCustomers: readonly RoutePosition[],
  inserted: RoutePosition,
): RoutePosition[] {
  const following = lineCustomers
    .filter(
      ({id, routeOrder}) =>
        id !== inserted.id && routeOrder >= inserted.routeOrder,
    )
    .sort((first, second) => first.routeOrder - second.routeOrder);
  return following.flatMap(({id, routeOrder}, index) => {
    const minRouteOrder = inserted.routeOrder + index + 1;
    return routeOrder < minRouteOrder ? [{id, routeOrder: minRouteOrder}] : [];
  });
}

export function getLastRouteOrder(
  lineCustomers: readonly RoutePosition[],
): number {
  return lineCustomers.reduce(
    (last, {routeOrder}) => Math.max(last, routeOrder),
    0,
  );
}
