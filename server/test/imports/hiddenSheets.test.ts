import {expect, test} from 'vitest';
import {buildLoanRows} from '../support/loanFiles';
import {buildWorkbook, hideSheet} from '../support/spreadsheets';
import {createImportFixture, previewInNewBusiness} from './importFixture';

const SHEETS = {
  'Old book': buildLoanRows([{Name: 'Mani', 'Start date': '05/12/2025'}]),
  Book: buildLoanRows(),
};

test.each(['hidden', 'veryHidden'])(
  'leaves out and names a %s sheet',
  async state => {
    const content = hideSheet(await buildWorkbook(SHEETS), 'Old book', state);

    expect(await previewInNewBusiness(content)).toMatchObject({
      sampleRows: [{name: 'Arul Fruits'}],
      hiddenSheetNames: ['Old book'],
    });
  },
);

test('names a hidden sheet after the columns are rematched', async () => {
  const {previewFile, rematchColumns} = await createImportFixture();
  const preview = await previewFile(
    hideSheet(await buildWorkbook(SHEETS), 'Old book'),
  );

  const rematched = await rematchColumns(preview, {columns: []});

  expect(rematched.hiddenSheetNames).toEqual(['Old book']);
});

test('names a hidden sheet when no visible sheet has a table', async () => {
  const workbook = await buildWorkbook({...SHEETS, Book: [['See old book']]});

  expect(
    await previewInNewBusiness(hideSheet(workbook, 'Old book')),
  ).toMatchObject({loanAccountCount: 0, hiddenSheetNames: ['Old book']});
});
