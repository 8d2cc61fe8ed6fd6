import {createOpenDay} from '../support/openDay';
import {getBody} from '../support/responses';
import {buildCsv, uploadFile} from '../support/spreadsheets';

export const UTR = '700812345678';
export const OTHER_UTR = '700887654321';
export const HEADER = ['Date', 'Narration', 'Debit', 'Credit', 'Balance'];

export function buildCreditRow(
  narration,
  amount = '500.00',
  date = '08/01/2027',
) {
  return [date, narration, '', amount, '10,500.00'];
}

export function buildStatement(...rows) {
  return buildCsv([HEADER, ...rows]);
}

/** Opens a day that has one UPI entry of ₹500. */
export async function createReconciliationFixture(upiRef = UTR) {
  const fixture = await createOpenDay();
  const entry = await fixture.addEntry({method: 'upi', upiRef});
  const uploadStatement = (content, client = fixture.owner) =>
    uploadFile(client, '/reconciliations', content, 'statement.csv');
  return {
    ...fixture,
    entry,
    uploadStatement,
    reconcileStatement: content => getBody(uploadStatement(content)),
    listItems: async ({id}, status) =>
      (
        await getBody(
          fixture.owner.get(`/reconciliations/${id}/items`).query({status}),
        )
      ).items,
    listStatuses: async () =>
      (await fixture.getSession()).entries.map(
        ({upiMatchStatus}) => upiMatchStatus,
      ),
  };
}
