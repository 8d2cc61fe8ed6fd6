import {validateCashMovement} from './cashMovements';

test.each([
  [{reason: 'handover'}, []],
  [{reason: 'other', note: 'Change'}, []],
  [{reason: 'other', note: ' '}, [{field: 'note', code: 'note_required'}]],
])('the movement %j has the violations %j', (movement, expected) => {
  expect(validateCashMovement(movement)).toEqual(expected);
});
