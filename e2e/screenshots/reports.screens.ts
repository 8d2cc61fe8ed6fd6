import {randomUUID} from 'node:crypto';
import {TEST_PHONES} from '../../server/dev/testLogins';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {
  filterReport,
  openReport,
  openReports,
  openStatement,
} from '../support/reports';
import {captureScreen, expect, test} from './support/fixtures';

const REPORT_NAMES = ['collections', 'dayBook', 'overdue', 'lines', 'agents'];
const LONG_NAME = 'அருள்மிகு மீனாட்சி சுந்தரேஸ்வரர் பாத்திரக் கடை';

/** Waits until `text` shows and no skeleton remains. */
async function captureLoadedScreen(app, name, text = /₹/) {
  await expect(app.getText(text).first()).toBeVisible();
  await expect(
    app.page.getByLabel(app.t('common.loading')).filter({visible: true}),
  ).toHaveCount(0);
  await captureScreen(app, name);
}

async function captureReports(app, suffix, names = REPORT_NAMES) {
  for (const name of names) {
    await openReport(app, name);
    await captureLoadedScreen(
      app,
      `${name}-${suffix}`,
      app.t(`reports.shareAs.${name === 'dayBook' ? 'pdf' : 'xlsx'}`),
    );
    await app.pressButton(app.t('common.back'));
  }
}

test.describe('the demo business', () => {
  test.use({hasDemoData: true});

  test('the chart and the sheets', async ({openApp}) => {
    const app = await openApp(TEST_PHONES.owner);
    const {t} = app;
    await openReports(app);
    for (const preset of ['thisWeek', 'today', 'lastMonth', 'twelveMonths']) {
      await app.chooseOption(t(`reports.range.${preset}`));
      await captureLoadedScreen(app, `chart-${preset}`);
    }
    await app.chooseOption(t('reports.range.picked'));
    await captureLoadedScreen(app, 'sheet-dates', t('common.chooseDateRange'));
    await app.pressButton(t('common.close'));
    await app.pressButton(t('reports.filter'));
    await captureLoadedScreen(app, 'sheet-filter', t('reports.noFilter'));
    await app.pressButton(t('common.close'));
    await app.pressButton(t('reports.shareTitle'));
    await captureLoadedScreen(app, 'sheet-files', t('reports.format.pdf'));
  });

  test('each report', async ({openApp}) => {
    const app = await openApp(TEST_PHONES.owner);
    const {t} = app;
    await openReports(app);
    await captureReports(app, 'demo');
    await openReport(app, 'export');
    await captureLoadedScreen(app, 'export', t('reports.export.contents'));
    await app.pressButton(t('common.back'));
    await app.getText(t('reports.export.title')).scrollIntoViewIfNeeded();
    await captureScreen(app, 'menu');
    await openReport(app, 'statement');
    await app.fillField(t('customers.search'), 'Kavitha');
    await captureScreen(app, 'sheet-customers');
    await app.page.getByRole('button', {name: 'Kavitha'}).first().click();
    await captureLoadedScreen(
      app,
      'statement-demo',
      t('reports.statement.paid'),
    );
  });
});

test('long names, large amounts and failed items', async ({
  business,
  openApp,
}) => {
  const amount = 999_999_900;
  const customer = await business.addCustomer({name: LONG_NAME});
  const loanValues = {
    customerId: customer.id,
    totalPayable: 3 * amount,
    instalmentAmount: amount,
    startDate: '2027-01-05',
  };
  const loan = await business.addLoan(loanValues);
  await business.addLoan({
    customerId: customer.id,
    startDate: '2026-09-01',
    accountNumber: '1042',
  });
  const entryValues = {
    loanAccountId: loan.id,
    amount,
    dueAmount: amount,
    outstandingBefore: 3 * amount,
  };
  await business.openDay();
  await business.voidEntry((await business.addEntry(entryValues)).id);
  await business.addEntry(entryValues);
  await business.submitDay({
    failedItems: [
      {
        entityType: 'entry',
        id: randomUUID(),
        amount: 100,
        method: 'cash',
        description: 'Latha Fancy',
      },
    ],
  });
  const app = await openApp(business.head.staff.phone);
  await openReports(app);
  await captureLoadedScreen(app, 'chart-large');
  await captureReports(app, 'large', ['dayBook', 'overdue', 'lines', 'agents']);
  await openStatement(app, LONG_NAME);
  await captureLoadedScreen(
    app,
    'statement-large',
    app.t('reports.statement.paid'),
  );
});

test('a year of collections', async ({business, server, openApp}) => {
  const loan = await business.addLoan({
    scheduleType: 'instalment',
    intervalDays: 30,
    totalPayable: 12_000_000,
    instalmentAmount: 1_000_000,
  });
  for (const percent of [70, 82, 78, 90, 95, 88, 60, 85, 92, 97, 91, 94]) {
    server.advanceTime(30 * DAY_MS);
    await business.openDay();
    await business.addEntry({
      loanAccountId: loan.id,
      kind: 'partial',
      amount: percent * 10_000,
      dueAmount: 1_000_000,
      outstandingBefore: 12_000_000,
    });
  }
  const app = await openApp(business.head.staff.phone);
  await openReports(app);
  await app.chooseOption(app.t('reports.range.twelveMonths'));
  await captureLoadedScreen(app, 'chart-year', app.t('reports.interval.month'));
});

test('empty, loading and offline', async ({business, openApp}) => {
  await business.addLine({name: 'Temple line'});
  await business.addCustomer({name: 'Anbu Traders'});
  const app = await openApp(business.head.staff.phone);
  const {t} = app;
  await openReports(app);
  await filterReport(app, 'Temple line');
  await captureLoadedScreen(app, 'chart-empty', t('reports.collections.empty'));
  await captureReports(app, 'empty', ['dayBook', 'overdue']);
  await openStatement(app, 'Anbu Traders');
  await captureLoadedScreen(
    app,
    'statement-empty',
    t('reports.statement.empty'),
  );
  await app.pressButton(t('common.back'));

  await app.setOffline(true);
  await app.chooseOption(t('reports.range.today'));
  await captureLoadedScreen(app, 'chart-offline', t('errors.network_error'));
  await app.setOffline(false);
  await app.page.route('**/reports/**', () => {});
  await app.chooseOption(t('reports.range.yesterday'));
  await captureScreen(app, 'chart-loading');
  await openReport(app, 'dayBook');
  await captureScreen(app, 'dayBook-loading');
});
