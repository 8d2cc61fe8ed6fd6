import {lapseSubscription} from '../server/test/support/businessEvents';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {expect, test} from './support/fixtures';
import {
  filterReport,
  openReport,
  openReports,
  openStatement,
} from './support/reports';

test.beforeEach(async ({business}) => {
  await business.openDay();
  await business.addEntry({kind: 'partial', amount: 20_000});
});

async function launchReports(openApp, {staff}) {
  const app = await openApp(staff.phone);
  await openReports(app);
  return app;
}

async function waitForSharedFile(app) {
  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toHaveLength(1);
  const [{fileName, base64}] = (await app.readDevice()).sharedItems;
  return {fileName, content: Buffer.from(base64, 'base64').toString('latin1')};
}

const WORKBOOK_CONTENT = expect.stringContaining('xl/workbook.xml');
const PDF_CONTENT = expect.stringMatching(/^%PDF-/);

test('the chart follows the date range', async ({business, openApp}) => {
  const app = await launchReports(openApp, business.head);
  await expect(app.getText('40% of due')).toBeVisible();

  await app.chooseOption('Yesterday');

  await expect(app.getText('Nothing due or collected')).toBeVisible();
});

test('several days are charted against their due', async ({
  business,
  server,
  openApp,
}) => {
  server.advanceTime(DAY_MS);

  const app = await launchReports(openApp, business.head);

  await expect(app.getText('Due ₹1,000.00')).toBeVisible();
  await expect(app.getText(/^(Fri|Sat)$/)).toHaveCount(2);
});

test('picked dates set the range', async ({business, openApp}) => {
  const app = await launchReports(openApp, business.head);
  await app.chooseOption('Pick dates');

  await app.pressButton('2');
  await app.pressButton('6');
  await app.pressButton('Use 2–6 Jan');

  await expect(app.getText('2–6 Jan')).toBeVisible();
  await expect(app.getText('Nothing due or collected')).toBeVisible();
});

test('a line filter carries over to the report that is opened', async ({
  business,
  openApp,
}) => {
  const line = await business.addLine({name: 'Temple line'});
  const customer = await business.addCustomer({lineId: line.id});
  await business.addLoan({customerId: customer.id, totalPayable: 700_000});
  const app = await launchReports(openApp, business.head);

  await filterReport(app, 'Temple line');
  await openReport(app, 'lines');

  await expect(app.getByRole('group', 'Outstanding')).toHaveText([
    /₹7,000.00/,
    /₹7,000.00/,
  ]);
});

test('the day book marks a voided entry and leaves it out of the total', async ({
  business,
  openApp,
}) => {
  await business.voidEntry((await business.addEntry()).id);
  const app = await launchReports(openApp, business.head);

  await openReport(app, 'dayBook');

  await expect(app.getText('Voided · Wrong customer')).toBeVisible();
  await expect(app.getByRole('group', 'Collected')).toContainText('₹200.00');
});

test('an overdue account opens its loan', async ({business, openApp}) => {
  await business.addLoan({startDate: '2027-01-04', accountNumber: '1042'});
  const app = await launchReports(openApp, business.head);
  await openReport(app, 'overdue');

  await app.getText('3 days').click();

  await expect(app.getText(/Loan 1042/)).toBeVisible();
});

test("the agents report shows a close's shortage", async ({
  business,
  openApp,
}) => {
  await business.submitDay({countedCash: 115_000});
  const app = await launchReports(openApp, business.head);

  await openReport(app, 'agents');

  await expect(app.getText('Short ₹50.00')).toBeVisible();
});

test('a report is shared as a workbook named after its dates', async ({
  business,
  openApp,
}) => {
  const app = await launchReports(openApp, business.head);
  await openReport(app, 'collections');

  await app.pressButton('Share Excel');

  expect(await waitForSharedFile(app)).toEqual({
    fileName: 'Day-by-day_2027-01-04_2027-01-08.xlsx',
    content: WORKBOOK_CONTENT,
  });
});

test("a customer's statement is found by a loan's account number", async ({
  business,
  openApp,
}) => {
  const customer = await business.addCustomer({name: 'Arul Fruits'});
  await business.addLoan({customerId: customer.id, accountNumber: 'K42'});
  const app = await launchReports(openApp, business.head);
  await openReport(app, 'statement');

  await app.fillField(app.t('customers.search'), 'k42');

  await expect(app.getText(/^(Arul Fruits|Meena Stores)$/)).toHaveText([
    'Arul Fruits',
  ]);
});

test("a customer's statement is shared as a PDF", async ({
  business,
  openApp,
}) => {
  const app = await launchReports(openApp, business.head);
  await openStatement(app, 'Meena Stores');
  await expect(app.getText('₹4,800.00 left')).toBeVisible();

  await app.pressButton('Share PDF');

  expect(await waitForSharedFile(app)).toEqual({
    fileName: 'Customer-statement-Meena-Stores.pdf',
    content: PDF_CONTENT,
  });
});

test('the owner exports everything while the subscription is lapsed', async ({
  business,
  openApp,
}) => {
  lapseSubscription(business);
  const app = await openApp(business.owner.staff.phone);
  await app.openTab('Settings');
  await openReport(app, 'export');

  await app.pressButton('Share Excel');

  expect(await waitForSharedFile(app)).toEqual({
    fileName: 'Sri-Lakshmi-Finance.xlsx',
    content: WORKBOOK_CONTENT,
  });
});
