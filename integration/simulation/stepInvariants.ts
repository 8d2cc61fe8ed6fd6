import {sumAmounts} from '@dinavaravu/domain';
import {expect} from 'vitest';
import {selectDaySession} from '../../src/features/daySessions/selectors';
import {selectOutboxItem} from '../../src/features/outbox/selectors';
import {selectLoanAccountsById} from '../../src/features/records/loanSelectors';

/** Notes what the Sync screen says about each void: refused, because the day was submitted, or synced. */
function updateVoidOutcomes(phone, ownVoids) {
  for (const savedVoid of ownVoids) {
    const item = phone.select(selectOutboxItem, savedVoid.sequence);
    savedVoid.isRefused = item?.lastError === 'day_not_open';
    savedVoid.hasSynced ||= !item;
    expect(
      savedVoid.hasSynced && savedVoid.isRefused,
      'a synced void was reverted',
    ).toBe(false);
  }
}

/** A phone's balance counts, once each, the payments saved on it and those that its last pull covered. */
export function assertPhoneBalances(system, phone) {
  if (!phone.isReady()) {
    return;
  }
  const {staffId, businessId} = phone.getWorkspace().credentials;
  const isOwn = saved => saved.phone === phone && saved.staffId === staffId;
  const ownVoids = system.savedVoids.filter(isOwn);
  updateVoidOutcomes(phone, ownVoids);

  const pulledEntries = system.pulledEntries.get(
    `${businessId} ${phone.select(state => state.cache.cursor)}`,
  );
  const countedRecords = system.savedRecords.filter(record => {
    const pulledEntry = pulledEntries.find(({id}) => id === record.id);
    // Once an approved day has left the phone, only the server's version of its entries counts.
    const isOnPhone =
      !pulledEntry || phone.select(selectDaySession, record.daySessionId);
    const isVoided =
      pulledEntry?.voidedAt ||
      (isOnPhone &&
        ownVoids.some(({id, isRefused}) => id === record.id && !isRefused));
    return (pulledEntry || isOwn(record)) && !isVoided;
  });
  for (const loan of phone.select(selectLoanAccountsById).values()) {
    const payments = countedRecords.filter(
      record => record.loanAccountId === loan.id,
    );
    expect(loan.paidAmount, "a loan's paid amount on a phone").toBe(
      sumAmounts(payments),
    );
  }
}
