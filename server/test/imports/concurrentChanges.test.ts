import {expect, test, vi} from 'vitest';
import {yieldToRequests} from '../../src/yieldToRequests';
import {buildLoanCsv} from '../support/loanFiles';
import {createImportFixture} from './importFixture';

vi.mock('../../src/yieldToRequests');

/** Imports one loan, and previews a second one of the same customer. */
async function previewSecondLoan() {
  const fixture = await createImportFixture();
  await fixture.importFile(buildLoanCsv({}));
  const file = buildLoanCsv({}, {'Start date': '20/12/2026'});
  return {...fixture, file, preview: await fixture.previewFile(file)};
}

/** Runs `change` after the next commit has read the book and before its transaction. */
function interleaveChange(change) {
  vi.mocked(yieldToRequests).mockImplementationOnce(change);
}

test('a loan that another import adds during a commit is not added again', async () => {
  const {file, preview, previewFile, commitPreview, readBook} =
    await previewSecondLoan();
  const otherPreview = await previewFile(file);
  interleaveChange(() => commitPreview(otherPreview));

  await commitPreview(preview);

  expect((await readBook()).loanAccounts).toHaveLength(2);
});

test('a customer who is deleted during a commit gets no new loan', async () => {
  const {owner, preview, commitPreview, readBook} = await previewSecondLoan();
  const [{id}] = (await readBook()).customers;
  interleaveChange(() => owner.delete(`/customers/${id}`).expect(200));

  await commitPreview(preview);

  const {customers, loanAccounts} = await readBook();
  const newCustomer = customers.find(customer => customer.id !== id);
  expect(loanAccounts.filter(loan => !loan.deletedAt)).toMatchObject([
    {customerId: newCustomer.id},
    {customerId: newCustomer.id},
  ]);
});
