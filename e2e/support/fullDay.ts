import {SKIP, UPI_PAYMENT} from '../../server/test/support/entryValues';
import {addPhoto} from '../../server/test/support/photos';

/**
 * Records a day with every kind of record. Of 7 customers who owe ₹3,500 today, 5 are visited.
 * Cash is ₹1,700.50 and UPI ₹500. Expected cash is 1,000 + 1,700.50 − 120.25 + 250 − 300 = ₹2,530.25.
 */
export async function recordFullDay(business) {
  const {agent, server, addEntry, addExpense, addCashMovement} = business;
  async function addLoanOf(name) {
    const customer = await business.addCustomer({name});
    return (await business.addLoan({customerId: customer.id})).id;
  }
  const visitCustomer = async (name, values) =>
    addEntry({loanAccountId: await addLoanOf(name), ...values});

  await business.openDay({openingCash: 100_000});
  await addEntry({receiptNo: 'SLF-A03-000001'});
  await visitCustomer('Raja Tea Stall', {
    kind: 'partial',
    amount: 20_050,
    lat: null,
    lng: null,
  });
  await visitCustomer('Mani Saloon', {kind: 'above_due', amount: 100_000});
  await visitCustomer('Latha Fancy', {
    ...UPI_PAYMENT,
    proofKey: await addPhoto(agent),
  });
  await visitCustomer('Ganesh Auto', SKIP);
  await business.voidEntry((await visitCustomer('Devi Idli Shop')).id);
  await addLoanOf('Kannan Cycles');
  await addExpense({amount: 12_025});
  const voidedExpense = await addExpense({category: 'food', amount: 9_900});
  await agent
    .put(`/expenses/${voidedExpense.id}/void`, {
      voidReason: 'Entered twice',
      voidedAt: server.getTimestamp(),
    })
    .expect(200);
  await addCashMovement({
    kind: 'cash_in',
    reason: 'office_top_up',
    amount: 25_000,
  });
  await addCashMovement({amount: 30_000});
}
