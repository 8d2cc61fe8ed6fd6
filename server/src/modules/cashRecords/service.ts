import {validateCashMovement} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {assertSameContent} from '../../db/changes';
import {cashMovementRepository, expenseRepository} from '../../db/repositories';
import type {CashMovementRow, ExpenseRow} from '../../db/schema';
import {createStamp, getArrival} from '../../db/transaction';
import {assertNoViolations} from '../../errors';
import {getOwnDaySession} from '../daySessions/service';
import {
  type CashMovementInput,
  cashMovementInputSchema,
  type ExpenseInput,
  expenseInputSchema,
} from './schemas';

export function putExpense(
  context: StaffContext,
  id: string,
  input: ExpenseInput,
): ExpenseRow {
  getOwnDaySession(context, input.daySessionId);
  const storedExpense = expenseRepository.findById(context, id);
  if (storedExpense) {
    assertSameContent(expenseInputSchema, storedExpense, input);
    return storedExpense;
  }
  const stamp = createStamp(context);
  return expenseRepository.insertRow(
    context,
    {...input, ...getArrival(stamp), id},
    stamp,
  );
}

export function putCashMovement(
  context: StaffContext,
  id: string,
  input: CashMovementInput,
): CashMovementRow {
  getOwnDaySession(context, input.daySessionId);
  const storedMovement = cashMovementRepository.findById(context, id);
  if (storedMovement) {
    assertSameContent(cashMovementInputSchema, storedMovement, input);
    return storedMovement;
  }
  assertNoViolations(validateCashMovement(input));
  const stamp = createStamp(context);
  return cashMovementRepository.insertRow(
    context,
    {...input, ...getArrival(stamp), id},
    stamp,
  );
}
