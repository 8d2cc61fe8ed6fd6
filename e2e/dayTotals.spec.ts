import {getFigure} from './support/collection';
import {expect, test} from './support/fixtures';
import {recordFullDay} from './support/fullDay';
import {openClose, submitClose} from './support/review';

const COLLECTED_AGAINST_DUE = {'Collected of ₹3,500.00 due': '₹2,200.50'};
const CASH = '₹1,700.50';
const UPI = '₹500.00';
const RECONCILIATION = {
  'Opening cash': '₹1,000.00',
  'Cash collected': CASH,
  'Cash in': '₹250.00',
  Expenses: '₹120.25',
  'Cash out': '₹300.00',
  'Expected cash': '₹2,530.25',
};

async function expectFigures(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(getFigure(app, label).first()).toContainText(value);
  }
}

test('Today, Close Day, the Dashboard and Close Review agree to the paisa', async ({
  business,
  openApp,
}) => {
  await recordFullDay(business);
  const agent = await openApp(business.agent.staff.phone);

  await test.step('Today', async () => {
    await expectFigures(agent, COLLECTED_AGAINST_DUE);
    for (const label of [
      `Cash: ${CASH}`,
      `UPI: ${UPI}`,
      'Visited: 5',
      'Pending: 2',
    ]) {
      await expect(agent.page.getByLabel(label, {exact: true})).toBeVisible();
    }
    await expect(agent.getText(RECONCILIATION['Expected cash'])).toBeVisible();
  });
  await test.step('Close Day', async () => {
    await agent.openTab('Day');
    await agent.chooseOption('Close day');
    await expectFigures(agent, {...RECONCILIATION, 'Expected UPI': UPI});
    await submitClose(agent, '2530.25');
  });

  const head = await openApp(business.head.staff.phone);
  await test.step('Dashboard', () =>
    expectFigures(head, {
      ...COLLECTED_AGAINST_DUE,
      Cash: CASH,
      UPI,
      Visits: '5/7',
    }));
  await test.step('Close Review', async () => {
    await openClose(head);
    await expectFigures(head, {...RECONCILIATION, UPI, Variance: '₹0.00'});
  });
});
