import {lapseSubscription} from '../../server/test/support/businessEvents';
import {fillLoanAmounts, getRow, openCustomers} from '../support/customers';
import {expect, test} from '../support/fixtures';

test('acceptance check 1: a new owner starts empty and adds a line, a customer and a loan', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.chooseLanguage();
  await app.submitCode('+919000000099');
  await app.fillField(app.t('auth.businessName'), 'Sri Lakshmi Finance');
  await app.fillField(app.t('auth.ownerName'), 'Lakshmi');
  await app.pressButton(app.t('auth.createBusiness'));
  await app.openTab('Customers');
  await expect(app.getText('No customers yet — add one')).toBeVisible();

  await app.pressButton('Add customer');
  await app.fillField('Name', 'Meena Stores');
  await app.pressButton('Add line');
  await app.fillField('Line name', 'Market line');
  await app.pressButton('Save line');
  await app.pressButton('Save and add loan');
  await fillLoanAmounts(app, {
    principal: '4000',
    totalPayable: '5000',
    instalment: '500',
  });
  await app.pressButton('Save loan');

  await app.waitUntilSynced();
  await expect(getRow(app, 'Meena Stores')).toHaveAccessibleName(
    'Meena Stores Market line ₹5,000.00',
  );
});

test('acceptance check 12: a lapse disables adding a customer and offers the subscription', async ({
  business,
  openApp,
}) => {
  lapseSubscription(business);
  const app = await openCustomers(openApp, business.owner);

  await expect(app.getButton('Add customer')).toBeDisabled();
  await app.pressButton('Renew subscription');

  await expect(app.getByRole('heading', 'Subscription')).toBeVisible();
});
