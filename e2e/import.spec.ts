import {randomUUID} from 'node:crypto';
import {buildLoanCsv, readSampleFile} from '../server/test/support/loanFiles';
import {buildWorkbook, parseCsv} from '../server/test/support/spreadsheets';
import {pickAgent, publishChanges} from './support/assign';
import {fillLoanAmounts, getRow, openCustomers} from './support/customers';
import {expect, test} from './support/fixtures';
import {openImport, pickLoanFile} from './support/spreadsheets';

const OWNER_PHONE = '+919000000099';
const AGENT_PHONE = '+919000000098';

test('a new owner goes from sign-in to an assigned route of imported loans', async ({
  server,
  openApp,
}) => {
  const app = await openApp();
  await app.chooseLanguage();
  await app.submitCode(OWNER_PHONE);
  await app.fillField('Business name', 'Sri Lakshmi Finance');
  await app.fillField('Your name', 'Lakshmi');
  await app.pressButton('Create business');
  await openImport(app);
  const owner = await server.signIn(OWNER_PHONE);
  await owner
    .put(`/staff/${randomUUID()}`, {
      name: 'Murugan',
      phone: AGENT_PHONE,
      role: 'agent',
    })
    .expect(200);

  await pickLoanFile(
    app,
    await buildWorkbook({Sheet1: parseCsv(readSampleFile('as-typed.csv'))}),
  );
  await expect(app.getText('₹1,23,650.50')).toBeVisible();
  await app.pressButton('Import 6 loans');
  await app.pressButton('Assign the lines');
  await pickAgent(app, 'Temple', 'Murugan');
  await publishChanges(app);
  await expect
    .poll(async () => (await owner.get('/sync')).body.assignments)
    .toMatchObject([{date: server.getDate()}]);

  const agentApp = await openApp(AGENT_PHONE);
  await agentApp.openTab('Route');
  await expect(
    agentApp.page.getByRole('button', {name: 'Fathima Tailors'}),
  ).toContainText('₹99,600.00');
});

test('a corrected file adds only the corrected row', async ({
  business,
  openApp,
}) => {
  const content = String(readSampleFile('row-errors.csv'));
  const app = await openImport(await openApp(business.owner.staff.phone));
  await pickLoanFile(app, content);
  await expect(app.getText('Row 6 · Mani Saloon')).toBeVisible();
  await app.pressButton('Import 1, leave out 5');
  await app.pressButton('See the customers');

  await pickLoanFile(await openImport(app), content.replace('10k', '10000'));

  await expect(app.getText('1 loan is already in the app')).toBeVisible();
  await expect(app.getButton('Import 1, leave out 4')).toBeVisible();
});

test('an unknown column is matched by hand', async ({business, openApp}) => {
  const app = await openImport(await openApp(business.head.staff.phone));
  await pickLoanFile(app, buildLoanCsv({Name: undefined, Peyar: 'Arul'}));

  await app.pressButton('Match the columns');
  await app.getText('Peyar').click();
  await app.chooseOption('Name');
  await app.pressButton('Done');

  await expect(app.getButton('Import 1 loan')).toBeVisible();
});

test('an import whose response is lost adds its loans once', async ({
  business,
  openApp,
}) => {
  const app = await openImport(await openApp(business.owner.staff.phone));
  await pickLoanFile(app, buildLoanCsv({}));
  await app.page.route(
    '**/commit',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await app.pressButton('Import 1 loan');
  await expect(app.getText(app.t('import.safeToRepeat'))).toBeVisible();

  await app.pressButton('Import 1 loan');

  await expect(app.getText('1 loan imported')).toBeVisible();
  expect((await business.owner.get('/sync')).body.loanAccounts).toHaveLength(2);
});

test('a file is not read while a loan is still in the outbox', async ({
  business,
  openApp,
}) => {
  const app = await openCustomers(openApp, business.owner);
  await app.page.route('**/loan-accounts/*', route => route.abort());
  await getRow(app, 'Meena Stores').click();
  await app.pressButton('Add loan');
  await fillLoanAmounts(app, {
    principal: '1000',
    totalPayable: '1200',
    instalment: '100',
  });
  await app.pressButton('Save loan');
  await app.pressButton('Back');

  await pickLoanFile(await openImport(app), buildLoanCsv({}));

  await expect(app.getText(app.t('errors.network_error'))).toBeVisible();
});

test('an old .xls file gets a message that says how to save it', async ({
  business,
  openApp,
}) => {
  const app = await openImport(await openApp(business.owner.staff.phone));

  await pickLoanFile(app, Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'book.xls');

  await expect(app.page.getByRole('alert')).toContainText('Save As');
});

test('the blank template is shared in the language of the app', async ({
  business,
  openApp,
}) => {
  const app = await openImport(
    await openApp(business.owner.staff.phone, {language: 'ta'}),
  );

  await app.pressButton(app.t('import.shareTemplate'));

  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toMatchObject([
      {
        fileName: 'dinavaravu-template-ta.xlsx',
        mimeType: expect.stringContaining('spreadsheetml'),
      },
    ]);
});
