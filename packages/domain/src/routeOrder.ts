type RoutePosition = {id: string; routeOrder: number};

/**
 * Returns, with their new `routeOrder`, the customers that must move down so that `inserted` can
 * take its position. `lineCustomers` are the customers of the same line.
 */
export function listRouteOrderShifts<Customer extends RoutePosition>(
  lineCustomers: readonly Customer[],
  inserted: RoutePosition,
): Customer[] {
  const following = lineCustomers
    .filter(
      ({id, routeOrder}) =>
        id !== inserted.id && routeOrder >= inserted.routeOrder,
    )
    .sort((first, second) => first.routeOrder - second.routeOrder);
  return following.flatMap((customer, index) => {
    const minRouteOrder = inserted.routeOrder + index + 1;
    return customer.routeOrder < minRouteOrder
      ? [{...customer, routeOrder: minRouteOrder}]
      : [];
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
