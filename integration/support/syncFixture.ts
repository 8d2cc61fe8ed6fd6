import {onTestFinished} from 'vitest';
import {createBusinessFixture} from '../../server/test/support/businessFixture';
import {openDay} from '../../src/features/daySessions/thunks';
import {selectLoanAccountsById} from '../../src/features/records/loanSelectors';
import {selectSyncState} from '../../src/features/records/moneyRecordSelectors';
import {waitUntilIdle} from './phoneNetwork';
import {startRestorableServer} from './restorableServer';
import {createTestPhone} from './testPhone';
import {collectPayment} from './userActions';

/** A business whose agent is signed in on `phone`. The loan has ₹5,000 outstanding, in dues of ₹500. */
export async function createSyncFixture() {
  const server = await startRestorableServer();
  onTestFinished(server.stopServer);
  const office = await createBusinessFixture(server);

  async function addPhone(user) {
    const newPhone = await createTestPhone(server);
    await newPhone.signIn(user.staff.phone);
    await newPhone.completeSync();
    return newPhone;
  }
  const phone = await addPhone(office.agent);

  return {
    server,
    office,
    phone,
    addPhone,
    /** Returns once the sync that the save starts has sent its first request. */
    async collectDue(overrides, collectingPhone = phone) {
      const entry = collectPayment(collectingPhone, office.loan.id, overrides);
      await waitUntilIdle();
      return entry;
    },
    getOutstanding: () =>
      phone.select(selectLoanAccountsById).get(office.loan.id).outstanding,
    getSyncState: id => phone.select(selectSyncState, id),
    /** The amounts of the refused records in the owner's Activity log. */
    async listRefusedAmounts() {
      const {body} = await office.owner.get('/activity').expect(200);
      return body.items
        .filter(({kind}) => kind === 'record_refused')
        .map(
          ({details}) => details.find(({field}) => field === 'amount').after,
        );
    },
    listStoredIds: table =>
      server
        .selectRows(`select id from ${table} order by rowid`)
        .map(({id}) => id),
  };
}

export async function createOpenDayFixture() {
  const fixture = await createSyncFixture();
  fixture.phone.dispatch(openDay(100_000));
  await fixture.phone.completeSync();
  return fixture;
}
