import {calculateLoanBalance, getCoordinates} from '@dinavaravu/domain';
import {eq} from 'drizzle-orm';
import {
  customerRepository,
  lineRepository,
  staffRepository,
} from '../../../db/repositories';
import {
  type AdjustmentRow,
  type CustomerRow,
  customers,
  type LoanAccountRow,
} from '../../../db/schema';
import {listCustomerLoans} from '../../loanAccounts/queries';
import {
  type Column,
  defineAmountColumn,
  defineCountColumn,
  defineDateColumn,
  defineTextColumn,
  type Sheet,
} from '../formats/sheet';
import {listLoanAdjustments} from '../loanQueries';
import {iterateInTimeSlices} from '../timeSlicing';
import type {FileContext} from './fileContext';
import {describeSchedule} from './text';

type CustomerItem = {customer: CustomerRow};
type LoanItem = CustomerItem & {loan: LoanAccountRow};
type AdjustmentItem = LoanItem & {adjustment: AdjustmentRow};

/** Reads one customer at a time, line by line in route order. */
async function* iterateCustomers(
  context: FileContext,
): AsyncGenerator<CustomerItem> {
  const keys = context.db
    .select({id: customers.id})
    .from(customers)
    .where(eq(customers.businessId, context.business.id))
    .orderBy(customers.lineId, customers.routeOrder)
    .all();
  for await (const {id} of iterateInTimeSlices(keys)) {
    yield {customer: customerRepository.getById(context, id)};
  }
}

async function* iterateLoans(context: FileContext): AsyncGenerator<LoanItem> {
  for await (const {customer} of iterateCustomers(context)) {
    yield* listCustomerLoans(context, customer.id).map(loan => ({
      customer,
      loan,
    }));
  }
}

async function* iterateAdjustments(
  context: FileContext,
): AsyncGenerator<AdjustmentItem> {
  for await (const item of iterateLoans(context)) {
    yield* listLoanAdjustments(context, item.loan.id).map(adjustment => ({
      ...item,
      adjustment,
    }));
  }
}

function listCustomerColumns(context: FileContext): Column<CustomerItem>[] {
  const {columns} = context.labels;
  return [
    defineTextColumn(
      columns.line,
      ({customer}) => lineRepository.getById(context, customer.lineId).name,
    ),
    defineTextColumn(columns.customer, ({customer}) => customer.name, 30),
    defineTextColumn(columns.phone, ({customer}) => customer.phone, 16),
  ];
}

export function createCustomersSheet(
  context: FileContext,
): Sheet<CustomerItem> {
  const {titles, columns, status} = context.labels;
  return {
    name: titles.customers,
    rows: iterateCustomers(context),
    columns: [
      ...listCustomerColumns(context),
      defineCountColumn(
        columns.routeOrder,
        ({customer}) => customer.routeOrder,
      ),
      defineTextColumn(columns.address, ({customer}) => customer.address, 44),
      defineTextColumn(
        columns.location,
        ({customer}) =>
          getCoordinates(customer) && `${customer.lat}, ${customer.lng}`,
      ),
      defineTextColumn(columns.status, ({customer}) =>
        customer.deletedAt ? status.deleted : status.active,
      ),
    ],
  };
}

export function createLoansSheet(context: FileContext): Sheet<LoanItem> {
  const {labels} = context;
  const {columns, status} = labels;
  return {
    name: labels.titles.loans,
    rows: iterateLoans(context),
    columns: [
      ...listCustomerColumns(context),
      defineTextColumn(
        columns.accountNumber,
        ({loan}) => loan.accountNumber,
        14,
      ),
      defineDateColumn(columns.startDate, ({loan}) => loan.startDate),
      defineTextColumn(columns.schedule, ({loan}) =>
        describeSchedule(labels, loan),
      ),
      defineAmountColumn(columns.principal, ({loan}) => loan.principal),
      defineAmountColumn(columns.totalPayable, ({loan}) => loan.totalPayable),
      defineAmountColumn(columns.instalment, ({loan}) => loan.instalmentAmount),
      defineAmountColumn(
        labels.statementRow.opening_paid,
        ({loan}) => loan.openingPaidAmount,
      ),
      defineAmountColumn(columns.credit, ({loan}) => loan.paidAmount),
      defineAmountColumn(
        columns.outstanding,
        ({loan}) => calculateLoanBalance(loan).outstanding,
      ),
      defineTextColumn(columns.status, ({loan}) =>
        loan.deletedAt
          ? status.deleted
          : status[calculateLoanBalance(loan).status],
      ),
    ],
  };
}

export function createAdjustmentsSheet(
  context: FileContext,
): Sheet<AdjustmentItem> {
  const {titles, columns, statementRow} = context.labels;
  return {
    name: titles.adjustments,
    rows: iterateAdjustments(context),
    columns: [
      defineDateColumn(columns.date, ({adjustment}) => adjustment.date),
      ...listCustomerColumns(context),
      defineTextColumn(
        columns.accountNumber,
        ({loan}) => loan.accountNumber,
        14,
      ),
      defineTextColumn(
        columns.details,
        ({adjustment}) => statementRow[adjustment.kind],
      ),
      defineAmountColumn(columns.amount, ({adjustment}) => adjustment.amount),
      defineTextColumn(columns.reason, ({adjustment}) => adjustment.reason, 40),
      defineTextColumn(
        columns.recordedBy,
        ({adjustment}) =>
          staffRepository.getById(context, adjustment.createdBy).name,
      ),
    ],
  };
}
