import {type FormikProps, useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../store/hooks';
import {createId} from '../../utils/createId';
import type {RouteLoan, RouteStop} from '../route/routeStop';
import {selectBusinessDate} from '../sync/selectors';
import {useVisitDraft} from './useVisitDraft';
import {
  createVisitSchema,
  FULL_CASH_VALUES,
  type VisitValues,
} from './visitForm';

type VisitForm = {
  form: FormikProps<VisitValues>;
  /** Created when the form opens and kept in its draft, so the visit is stored at most once. */
  entryId: string;
  loan: RouteLoan;
  chooseLoan(loanAccountId: string): void;
  hasChanges: boolean;
};

/** Holds the state of a visit and mirrors it in the draft. */
export const useVisitForm = (
  stop: RouteStop,
  daySessionId: string,
  onSubmit: () => void,
): VisitForm => {
  const customerId = stop.customer.id;
  const draft = useVisitDraft();
  const [restored] = useState(() => {
    const stored = draft.read();
    const isSameVisit =
      stored?.customerId === customerId && stored.daySessionId === daySessionId;
    return isSameVisit ? stored : null;
  });
  const [entryId] = useState(() => restored?.entryId ?? createId());
  const [savedDate] = useState(useAppSelector(selectBusinessDate));
  const [loanAccountId, chooseLoan] = useState(
    restored?.loanAccountId ?? stop.defaultLoan.account.id,
  );
  const loan =
    stop.loans.find(({account}) => account.id === loanAccountId) ??
    stop.defaultLoan;

  const form = useFormik({
    initialValues: restored?.values ?? FULL_CASH_VALUES,
    validationSchema: createVisitSchema(loan),
    onSubmit: async () => onSubmit(),
  });
  const {values} = form;
  const hasChanges = !shallowEqual(values, FULL_CASH_VALUES);

  // An untouched form is stored too, because "Add photo" opens the camera before any value changes.
  useEffect(
    () =>
      draft.save({
        entryId,
        daySessionId,
        customerId,
        loanAccountId,
        values,
        savedDate,
      }),
    [
      draft,
      entryId,
      daySessionId,
      customerId,
      loanAccountId,
      values,
      savedDate,
    ],
  );
  // A saved or discarded visit unmounts. A killed app does not.
  useEffect(() => draft.clear, [draft]);

  return {form, entryId, loan, chooseLoan, hasChanges};
};
