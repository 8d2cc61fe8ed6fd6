import {shallowEqual} from 'react-redux';
import type {Edit} from '../../store/outboxItem';

/** An edit sends only these, so it does not undo another manager's edit of a different field. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (!shallowEqual(initialValues[name], values[name])) {
      changedFields[name] = values[name];
    }
  }
  return changedFields;
}

/** `initialInput` is what the form opened with, or null for a new record. */
export function buildEdit<Input extends object>(
  initialInput: Input | null,
  input: Input,
): Edit<Input, Partial<Input>> {
  return initialInput
    ? {operation: 'update', values: getChangedFields(initialInput, input)}
    : {operation: 'create', values: input};
}
