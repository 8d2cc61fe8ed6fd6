import type {ExpenseCategory} from '@dinavaravu/domain';
import {object} from 'yup';
import type {RootState} from '../../store/createStore';
import {noteSchema, positiveAmountSchema} from '../forms/fieldSchemas';
import type {Draft} from '../forms/useDraft';
import {useResumableDraft} from '../forms/useResumableDraft';
import {selectMoneyRecord} from '../records/moneyRecordSelectors';
import {selectIsDayEditable} from '../visit/selectors';

type ExpenseFormValues = {
  category: ExpenseCategory;
  amount: string;
  note: string;
  proofKey: string | null;
};

/** It carries the expense's id, so a draft that outlives its save cannot be recorded twice. */
type ExpenseDraft = {
  id: string;
  daySessionId: string;
  values: ExpenseFormValues;
};

export const EMPTY_EXPENSE_FORM: ExpenseFormValues = {
  category: 'fuel',
  amount: '',
  note: '',
  proofKey: null,
};

export const expenseSchema = object({
  amount: positiveAmountSchema,
  note: noteSchema,
});

/** The one unsaved expense. `read` ignores a draft that was saved or can no longer be. */
export const useExpenseDraft = (): Draft<ExpenseDraft> =>
  useResumableDraft('expenseDraft', isDraftResumable);

function isDraftResumable(state: RootState, draft: ExpenseDraft): boolean {
  return (
    selectIsDayEditable(state, draft.daySessionId) &&
    !selectMoneyRecord(state, 'expense', draft.id)
  );
}
