import {randomUUID} from 'node:crypto';
import {calculateDueAmount} from '@dinavaravu/domain';
import {createJpeg} from '../../server/test/support/photos';
import {
  selectDay,
  selectTodaySessionId,
} from '../../src/features/daySessions/selectors';
import {submitDay} from '../../src/features/daySessions/submitDay';
import {recordEntry} from '../../src/features/entries/recordEntry';
import {saveChange} from '../../src/features/outbox/thunks';
import {selectLoanAccountsById} from '../../src/features/records/loanSelectors';

const PHOTO_URI = `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`;

/** Stores a photo where the camera would, and returns its key. */
export function takePhoto(phone) {
  const photoKey = randomUUID();
  phone.disk.values.set(
    `file/${phone.getWorkspace().journal.getPhotoPath(photoKey)}`,
    PHOTO_URI,
  );
  return photoKey;
}

export const createUpiProof = phone => ({
  method: 'upi',
  upiRef: '700812345678',
  proofKey: takePhoto(phone),
});

/** Records a full cash payment, unless `overrides` say otherwise, as the Visit screen does. */
export function collectPayment(phone, loanAccountId, overrides) {
  const loan = phone.select(selectLoanAccountsById).get(loanAccountId);
  const dueAmount = calculateDueAmount(loan);
  const id = randomUUID();
  const values = {
    daySessionId: phone.select(selectTodaySessionId),
    loanAccountId,
    kind: 'full',
    method: 'cash',
    amount: dueAmount,
    dueAmount,
    outstandingBefore: loan.outstanding,
    ...overrides,
  };
  phone.dispatch(recordEntry(id, values));
  return {id, ...values};
}

export function submitExpectedCash(
  phone,
  daySessionId = phone.select(selectTodaySessionId),
) {
  const {expectedCash} = phone.select(selectDay, daySessionId).totals;
  phone.dispatch(
    submitDay({
      daySessionId,
      expectedCash,
      countedCash: Math.max(expectedCash, 0),
      varianceNote: 'Counted',
    }),
  );
}

/** Adds a loan of ₹5,000 in daily dues of ₹500 on a manager's phone, and returns its id. */
export function createLoan(phone, customerId, overrides) {
  const entityId = randomUUID();
  const values = {
    customerId,
    principal: 400_000,
    totalPayable: 500_000,
    instalmentAmount: 50_000,
    scheduleType: 'daily',
    startDate: '2027-01-07',
    ...overrides,
  };
  phone.dispatch(
    saveChange({
      entityType: 'loanAccount',
      entityId,
      payload: {operation: 'create', values},
    }),
  );
  return entityId;
}
