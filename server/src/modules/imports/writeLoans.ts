import {getLastRouteOrder, groupBy} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {
  customerRepository,
  lineRepository,
  loanAccountRepository,
} from '../../db/repositories';
import {createStamp} from '../../db/transaction';
import type {NewLoan} from './planImport';
import type {StoredBook} from './storedBook';

/** Inserts `newLoans` with the lines and customers that they need. The order of the rows becomes the route order. */
export function writeLoans(
  context: StaffContext,
  book: StoredBook,
  newLoans: NewLoan[],
): void {
  const stamp = createStamp(context);
  const storedIds = new Set(
    [...book.lines, ...book.customers].map(row => row.id),
  );
  const customersByLineId = groupBy(
    book.customers,
    customer => customer.lineId,
  );
  const routeOrdersByLineId = new Map<string, number>();
  let sortOrder = book.lines.reduce(
    (last, line) => Math.max(last, line.sortOrder),
    0,
  );

  for (const loan of newLoans) {
    const {lineId, customerId} = loan;
    if (!storedIds.has(lineId)) {
      sortOrder += 1;
      lineRepository.insertRow(
        context,
        {
          id: lineId,
          name: loan.lineName,
          area: '',
          sortOrder,
          collectionWeekdays: [],
        },
        stamp,
      );
    }
    if (!storedIds.has(customerId)) {
      const routeOrder =
        (routeOrdersByLineId.get(lineId) ??
          getLastRouteOrder(customersByLineId.get(lineId) ?? [])) + 1;
      routeOrdersByLineId.set(lineId, routeOrder);
      const {name, phone, address} = loan;
      customerRepository.insertRow(
        context,
        {id: customerId, lineId, name, phone, address, routeOrder},
        stamp,
      );
    }
    storedIds.add(lineId).add(customerId);
    loanAccountRepository.insertRow(
      context,
      {
        id: loan.id,
        customerId,
        accountNumber: loan.accountNumber,
        scheduleType: loan.scheduleType,
        intervalDays: loan.intervalDays,
        startDate: loan.startDate,
        principal: loan.principal,
        totalPayable: loan.totalPayable,
        instalmentAmount: loan.instalmentAmount,
        openingPaidAmount: loan.openingPaidAmount,
        paidAmount: loan.openingPaidAmount,
        closedWeekdays: context.business.closedWeekdays,
        createdDate: context.today,
      },
      stamp,
    );
  }
}
