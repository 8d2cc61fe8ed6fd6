import {createRepository} from './createRepository';
import * as schema from './schema';

export const staffRepository = createRepository(schema.staff, 'unknown_staff');
export const lineRepository = createRepository(schema.lines, 'unknown_line');
export const customerRepository = createRepository(
  schema.customers,
  'unknown_customer',
);
export const loanAccountRepository = createRepository(
  schema.loanAccounts,
  'unknown_loan_account',
);
export const adjustmentRepository = createRepository(schema.adjustments);
export const assignmentRepository = createRepository(schema.assignments);
export const daySessionRepository = createRepository(
  schema.daySessions,
  'unknown_day_session',
);
export const entryRepository = createRepository(schema.entries);
export const expenseRepository = createRepository(schema.expenses);
export const cashMovementRepository = createRepository(schema.cashMovements);
export const submissionRepository = createRepository(schema.submissions);
export const mediaRepository = createRepository(schema.media);
