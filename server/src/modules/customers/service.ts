import {
  type Coordinates,
  getCoordinates,
  getLastRouteOrder,
  listRouteOrderShifts,
} from '@dinavaravu/domain';
import {sql} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {customerRepository, lineRepository} from '../../db/repositories';
import {type CustomerRow, customers} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import {createStamp} from '../../db/transaction';
import {ApiError} from '../../errors';
import {createAuditedWriter} from '../audit/auditedWriter';
import {listCustomerLoans} from '../loanAccounts/queries';
import {deleteLoanAccount} from '../loanAccounts/service';
import {assertInScope} from '../sync/scope';
import type {CustomerInput} from './schemas';

const customerWriter = createAuditedWriter(customerRepository, 'customer');
const listByLineId = customerRepository.prepareLookup(customers.lineId);

// One insertion can shift every customer of a line.
const getRouteOrderUpdate = prepareOnce(db =>
  db
    .update(customers)
    .set({
      routeOrder: sql`${sql.placeholder('routeOrder')}`,
      changeSequence: sql`${sql.placeholder('changeSequence')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(matchPlaceholders(customers.businessId, customers.id))
    .prepare(),
);

export function listLineCustomers(
  context: StaffContext,
  lineId: string,
): CustomerRow[] {
  return listByLineId(context, lineId).filter(customer => !customer.deletedAt);
}

/** Frees `requestedOrder` on the line for customer `id` and returns it. The default is the last position. */
function reserveRouteOrder(
  context: StaffContext,
  id: string,
  lineId: string,
  requestedOrder?: number,
): number {
  const line = lineRepository.getUndeletedById(context, lineId);
  const lineCustomers = listLineCustomers(context, line.id);
  const routeOrder = requestedOrder ?? getLastRouteOrder(lineCustomers) + 1;
  for (const shift of listRouteOrderShifts(lineCustomers, {id, routeOrder})) {
    getRouteOrderUpdate(context.db).run({
      ...shift,
      ...createStamp(context),
      businessId: line.businessId,
    });
  }
  return routeOrder;
}

function assertCompletePin({lat, lng}: Partial<CustomerInput>): void {
  if ((typeof lat === 'number') !== (typeof lng === 'number')) {
    throw new ApiError('invalid_request', 'lat and lng must be set together.');
  }
}

export function readCustomer(context: StaffContext, id: string): CustomerRow {
  assertInScope(context, 'customerIds', id);
  return customerRepository.getById(context, id);
}

export function patchCustomer(
  context: StaffContext,
  id: string,
  patch: Partial<CustomerInput>,
): CustomerRow {
  const customer = customerRepository.getUndeletedById(context, id);
  assertCompletePin({...customer, ...patch});
  const lineId = patch.lineId ?? customer.lineId;
  const isMoved = lineId !== customer.lineId || patch.routeOrder !== undefined;
  const routeOrder = isMoved
    ? reserveRouteOrder(context, id, lineId, patch.routeOrder)
    : customer.routeOrder;
  return customerWriter.changeRow(context, customer, {...patch, routeOrder});
}

export function putCustomer(
  context: StaffContext,
  id: string,
  input: CustomerInput,
): CustomerRow {
  if (customerRepository.findById(context, id)) {
    return patchCustomer(context, id, input);
  }
  assertCompletePin(input);
  const routeOrder = reserveRouteOrder(
    context,
    id,
    input.lineId,
    input.routeOrder,
  );
  return customerWriter.createRow(context, {...input, id, routeOrder});
}

/** An existing pin stands, so that an agent cannot move it to hide a visit made elsewhere. */
export function setMissingPin(
  context: StaffContext,
  id: string,
  pin: Coordinates,
): CustomerRow {
  const customer = readCustomer(context, id);
  return getCoordinates(customer)
    ? customer
    : customerWriter.changeRow(context, customer, pin);
}

export function deleteCustomer(context: StaffContext, id: string): CustomerRow {
  const customer = customerRepository.getById(context, id);
  for (const loan of listCustomerLoans(context, id)) {
    deleteLoanAccount(context, loan.id);
  }
  return customerWriter.changeRow(context, customer, {
    deletedAt: customer.deletedAt ?? context.now,
  });
}
