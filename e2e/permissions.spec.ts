import {getStopRow, startVisit, waitForEntries} from './support/collection';
import {expect, test} from './support/fixtures';

const withLocationAnswer = location => ({
  device: {
    permissionStatuses: {location: 'requestable'},
    promptAnswers: {location},
  },
});

async function reopenVisit(app) {
  await app.pressButton('Back');
  await getStopRow(app).click();
}

test('location is explained before the system prompt', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(
    business,
    openApp,
    withLocationAnswer('granted'),
  );
  await expect(app.getText(/your employer sees that location/)).toBeVisible();
  expect((await app.readDevice()).shownPrompts).toEqual([]);

  await app.pressButton('Continue');

  await expect
    .poll(async () => (await app.readDevice()).shownPrompts)
    .toEqual(['location']);
});

test('after a refusal the app asks once more, then saves without a location', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(
    business,
    openApp,
    withLocationAnswer('blocked'),
  );
  await app.pressButton('Continue');
  await reopenVisit(app);
  await app.pressButton('Go without location');
  await reopenVisit(app);

  await app.pressButton('Save ₹500.00 cash');

  await waitForEntries(business, [{flags: ['no_location']}]);
});

test('a denied camera links to system settings and keeps the form', async ({
  business,
  openApp,
}) => {
  const app = await startVisit(business, openApp, {
    device: {permissionStatuses: {camera: 'blocked'}},
  });
  await app.chooseOption('UPI');
  await app.fillField('UPI reference', '700812345678');

  await app.pressButton('Take photo');
  await app.pressButton('Open settings');
  await app.pressButton('Save ₹500.00 UPI');

  await expect
    .poll(async () => (await app.readDevice()).settingsOpenCount)
    .toBe(1);
  await expect(app.getText(app.t('validation.proof_required'))).toBeVisible();
  await expect(app.getField('UPI reference')).toHaveValue('700812345678');
});
