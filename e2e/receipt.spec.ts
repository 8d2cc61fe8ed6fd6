import {getStopRow, startVisit, waitForEntries} from './support/collection';
import {expect, test} from './support/fixtures';

const CUSTOMER_PHONE = '+919876543210';

async function openReceipt(business, openApp, options) {
  await business.owner.patch(`/customers/${business.customer.id}`, {
    phone: CUSTOMER_PHONE,
  });
  const app = await startVisit(business, openApp, options);
  await app.pressButton('Save ₹500.00 cash');
  await expect(app.getText('received from Meena Stores')).toBeVisible();
  return app;
}

test('Share hands the English and Tamil text to the share sheet', async ({
  business,
  openApp,
}) => {
  const app = await openReceipt(business, openApp);

  await app.pressButton('Share receipt');

  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toEqual([
      {
        kind: 'text',
        message: expect.stringMatching(/Amount: ₹500.00.*தொகை: ₹500.00/s),
      },
    ]);
});

test('WhatsApp and SMS are addressed to the customer', async ({
  business,
  openApp,
}) => {
  const app = await openReceipt(business, openApp);

  await app.pressButton('Send by WhatsApp');
  await app.pressButton('Send by SMS');

  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toMatchObject([
      {kind: 'whatsApp', phone: CUSTOMER_PHONE},
      {kind: 'sms', phone: CUSTOMER_PHONE},
    ]);
});

test('a phone without WhatsApp suggests SMS', async ({business, openApp}) => {
  const app = await openReceipt(business, openApp, {
    device: {hasWhatsApp: false},
  });

  await app.pressButton('Send by WhatsApp');

  await expect(
    app.getText(app.t('receipt.shareFailed.whatsApp')),
  ).toBeVisible();
});

test('a voided receipt is marked and cannot be shared', async ({
  business,
  openApp,
}) => {
  const app = await openReceipt(business, openApp);

  await app.pressButton('Made a mistake? Void this entry');
  await app.chooseOption('Wrong amount');
  await app.pressButton('Void entry');

  await expect(app.getText('Voided')).toBeVisible();
  await expect(app.getButton(/^(Share|Send)/)).toHaveCount(0);
  await waitForEntries(business, [{voidReason: 'Wrong amount'}]);
});

test('an own entry in the last entries opens its receipt', async ({
  business,
  openApp,
}) => {
  const app = await openReceipt(business, openApp);
  await app.pressButton('Back');
  await getStopRow(app).click();

  await app.pressButton(/^Full · Cash/);

  await expect(app.getText('received from Meena Stores')).toBeVisible();
});
