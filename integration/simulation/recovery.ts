import {selectFailedItems} from '../../src/features/outbox/selectors';
import {retryItem} from '../../src/features/outbox/thunks';
import {isFieldRecord} from '../../src/store/outboxItem';
import {reactivateStaff, setSubscriptionStatus} from './officeSteps';
import {assertPhoneBalances} from './stepInvariants';
import {advanceTime} from './system';

const POSITION_TIMEOUT_MS = 10_000;

/** Signs each user of each phone in, the current one first, syncs and calls `visitPhone`. */
export async function syncEveryUser(system, visitPhone) {
  for (const phone of system.phones) {
    await phone.completeSync();
    const isSignedIn = user =>
      phone.getWorkspace()?.credentials.staffId === user.id;
    for (const user of phone.users.toSorted(
      (first, second) => isSignedIn(second) - isSignedIn(first),
    )) {
      if (!isSignedIn(user)) {
        await phone.signOut();
        await phone.signIn(user.phone);
        await phone.completeSync();
      }
      assertPhoneBalances(system, phone);
      await visitPhone?.(phone, user);
    }
  }
}

/** A manager presses Retry on each command that a lapse or a fault left unsaved. */
async function retryCommands(phone) {
  for (const item of phone
    .select(selectFailedItems)
    .filter(failed => !isFieldRecord(failed))) {
    phone.dispatch(retryItem(item.sequence));
  }
  await phone.completeSync();
}

export async function stopFaults(system) {
  setSubscriptionStatus(system, 'active');
  await reactivateStaff(system);
  for (const phone of system.phones) {
    phone.killAfterWrites(Infinity);
    phone.device.isDiskFull = false;
    phone.network.failingIds.clear();
    await phone.network.deliverLateRequests();
  }
  advanceTime(system, POSITION_TIMEOUT_MS);
  await syncEveryUser(system, retryCommands);
  // A record may have waited for a loan or an entry that another phone replayed in the first round.
  await syncEveryUser(system);
  await syncEveryUser(system);
}
