import {expect, test} from 'vitest';
import {buildLoanCsv} from '../support/loanFiles';
import {getBody} from '../support/responses';
import {uploadFile} from '../support/spreadsheets';
import {createImportFixture} from './importFixture';

test.each([
  [encodeURIComponent('கணக்கு 2027.csv'), 'கணக்கு 2027.csv'],
  ['கணக்கு 2027.csv', 'கணக்கு 2027.csv'],
  ['10% loans.csv', '10% loans.csv'],
])('a file uploaded as %s is named %s', async (uploadedName, expectedName) => {
  const {owner} = await createImportFixture();

  const preview = await getBody(
    uploadFile(owner, '/imports', buildLoanCsv({}), uploadedName),
  );

  expect(preview.fileName).toBe(expectedName);
});
