type RoutePosition = {id: string; routeOrder: number};

/** A position is one of these two, or the id of the customer who is visited just before. */
export const FIRST_POSITION = 'first';
export const LAST_POSITION = 'last';

/** `lineCustomers` are in route order. */
export function getCurrentPosition(
  lineCustomers: readonly RoutePosition[],
  customerId: string,
): string {
  const index = lineCustomers.findIndex(({id}) => id === customerId);
  return lineCustomers[index - 1]?.id ?? FIRST_POSITION;
}

/** Returns the `routeOrder` that inserts a customer at `position`, or undefined on an empty line. */
export function resolveRouteOrder(
  lineCustomers: readonly RoutePosition[],
  position: string,
): number | undefined {
  if (position === FIRST_POSITION) {
    return lineCustomers[0]?.routeOrder;
  }
  const predecessor =
    lineCustomers.find(({id}) => id === position) ??
    lineCustomers[lineCustomers.length - 1];
  return predecessor && predecessor.routeOrder + 1;
}
