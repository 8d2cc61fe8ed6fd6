import {lapseSubscription} from '../../server/test/support/businessEvents';
import {
  buildLoanCsv,
  buildLoanRows,
  readSampleFile,
} from '../../server/test/support/loanFiles';
import {
  buildWorkbook,
  hideSheet,
  mergeCells,
} from '../../server/test/support/spreadsheets';
import {openImport, pickLoanFile} from '../support/spreadsheets';
import {captureScreen, expect, test} from './support/fixtures';

const LINE_NAMES = ['Market line', 'மீனாட்சி அம்மன் கோவில் லைன்', 'Bus stand'];
const BOOK = buildLoanCsv(
  ...Array.from({length: 897}, (_, index) => ({
    Line: LINE_NAMES[index % 3],
    'Account number': index + 1,
    Name: index % 3 ? 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பூக்கடை' : 'Meena Stores',
    Phone: 9000001000 + index,
    'Start date': index === 896 ? '1/2/2027' : '5/12/2026',
    'Total payable': 12_000,
  })),
  {Name: 'Kumar Bakery', Phone: '9.19E+11'},
  {Name: 'Shanthi R', Paid: '7000'},
  {Name: 'Basha Mutton', Instalment: ''},
  {Name: 'Mani Saloon', Principal: '10k'},
  {Name: 'Ganesh Auto', 'Start date': '31/02/2026'},
  {Name: 'செல்வி பூக்கடை', Schedule: '100 days'},
);

/** Captures the screen while the request that `startRequest` causes is pending. */
async function capturePending(app, name, urlPattern, startRequest) {
  const pendingRoute = new Promise(resolve =>
    app.page.route(urlPattern, resolve, {times: 1}),
  );
  await startRequest();
  const route = await pendingRoute;
  await captureScreen(app, name);
  await route.continue();
}

test('a book with bad rows', async ({business, openApp}) => {
  const app = await openImport(await openApp(business.owner.staff.phone));
  const {t} = app;
  const commitLabel = t('import.commitSome', {loanCount: 897, errorCount: 6});
  await expect(app.getText(t('import.guideTitle'))).toBeVisible();
  await captureScreen(app, '01-start');

  await capturePending(app, '02-reading', '**/imports', () =>
    pickLoanFile(app, BOOK),
  );
  await expect(app.getButton(commitLabel)).toBeVisible();
  await captureScreen(app, '03-preview');

  await app.page
    .getByText(t('import.row', {row: 898}))
    .scrollIntoViewIfNeeded();
  await captureScreen(app, '04-lines-and-samples');

  await app.pressButton(t('import.showAllRows', {total: 6}));
  await expect(app.getText(t('import.fixAndRepeat'))).toBeVisible();
  await captureScreen(app, '05-row-errors');

  await app.pressButton(t('common.back'));
  await app.setOffline(true);
  await app.pressButton(commitLabel);
  await expect(app.getText(t('import.safeToRepeat'))).toBeInViewport();
  await captureScreen(app, '06-commit-offline');

  await app.setOffline(false);
  await capturePending(app, '07-saving', '**/commit', () =>
    app.pressButton(commitLabel),
  );
  await expect(app.getButton(t('import.assignLines'))).toBeVisible();
  await captureScreen(app, '08-done');
});

test('unknown columns', async ({business, openApp}) => {
  const app = await openImport(await openApp(business.owner.staff.phone));
  const {t} = app;
  await pickLoanFile(
    app,
    String(buildLoanCsv({Schedule: undefined}, {})).replace('Name', 'Peyar'),
  );
  await expect(app.getButton(t('import.matchColumns'))).toBeVisible();
  await captureScreen(app, '09-missing-columns');

  await app.pressButton(t('import.matchColumns'));
  await expect(app.getText(t('import.columnsHint'))).toBeVisible();
  await captureScreen(app, '10-columns');

  await app.getText('Peyar').click();
  await expect(app.getByRole('radio', t('import.fields.name'))).toBeVisible();
  await captureScreen(app, '11-choose-field');
});

test('a refused file and a repeated one', async ({business, openApp}) => {
  const content = readSampleFile('tamil-headers.csv');
  const {body} = await business.owner
    .post('/imports')
    .attach('file', content, 'book.csv');
  await business.owner.post(`/imports/${body.id}/commit`).expect(200);
  const app = await openImport(await openApp(business.owner.staff.phone));
  await pickLoanFile(app, buildLoanCsv({Name: '?????'}), 'book.csv');
  await expect(
    app.getText(app.t('errors.spreadsheet_text_lost')),
  ).toBeVisible();
  await captureScreen(app, '12-refused');

  await pickLoanFile(app, content, 'book.csv');
  await expect(app.getText(app.t('import.allImported'))).toBeVisible();
  await captureScreen(app, '13-nothing-new');
});

test('a lapsed subscription', async ({business, openApp}) => {
  const app = await openImport(await openApp(business.owner.staff.phone));
  lapseSubscription(business);
  await pickLoanFile(app, buildLoanCsv({}));
  await expect(app.getButton(app.t('import.chooseFile'))).toBeDisabled();
  await captureScreen(app, '14-lapsed');
});

test('a hidden sheet and a merged amount', async ({business, openApp}) => {
  const workbook = await buildWorkbook({
    Book: buildLoanRows([{}, {}, {Name: 'Meena Stores'}]),
    'பழைய கணக்கு 2025': buildLoanRows(),
  });
  const app = await openImport(await openApp(business.owner.staff.phone));
  await pickLoanFile(
    app,
    hideSheet(mergeCells(workbook, ['J2:J3']), 'பழைய கணக்கு 2025'),
  );
  await expect(
    app.getText(app.t('import.hiddenSheets', {count: 1})),
  ).toBeVisible();
  await captureScreen(app, '15-hidden-sheet');
});
