import {expect} from '@playwright/test';

export const getStopRow = (app, name = 'Meena Stores') =>
  app.page
    .getByRole('button')
    .filter({has: app.page.getByText(name, {exact: true})});

/** Locates a label and its value, such as the outstanding balance. */
export const getFigure = (app, label) => app.getByRole('group', label);

export const listEntries = async business =>
  (await business.getSession()).entries;

export const waitForEntries = (business, expectedEntries) =>
  expect.poll(() => listEntries(business)).toMatchObject(expectedEntries);

export async function openVisit(app, name) {
  await app.openTab(app.t('tabs.route'));
  await getStopRow(app, name).click();
}

/** Opens the day through the API, signs the agent in and opens the visit of the fixture's customer. */
export async function startVisit(business, openApp, options) {
  await business.openDay();
  const app = await openApp(business.agent.staff.phone, options);
  await openVisit(app);
  return app;
}

/** Adds customers to the fixture's line, each with a loan like the fixture's. */
export async function addBorrowers(business, ...names) {
  for (const name of names) {
    const customer = await business.addCustomer({name});
    await business.addLoan({customerId: customer.id});
  }
}

/** A loan that starts on the fixture's date has its first due on the next one. */
export async function addBorrowerWithNothingDue(business) {
  const customer = await business.addCustomer({name: 'Kannan Cycles'});
  await business.addLoan({customerId: customer.id, startDate: '2027-01-08'});
}

/** Taps one point twice. The second tap lands on whatever the first one has put there. */
export async function tapTwice(app, control, resultOfFirstTap) {
  await control.click({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  const point = [x + width / 2, y + height / 2];
  // Both taps run in the page, so that a busy machine cannot stretch the interval between them.
  await app.page.evaluate(
    async ([[left, top], expectedText]) => {
      const tapPoint = () =>
        document
          .elementFromPoint(left, top)
          .dispatchEvent(new MouseEvent('click', {bubbles: true}));
      tapPoint();
      while (!document.body.innerText.includes(expectedText)) {
        await new Promise(resolve =>
          new MutationObserver(resolve).observe(document.body, {
            childList: true,
            subtree: true,
          }),
        );
      }
      tapPoint();
    },
    [point, resultOfFirstTap],
  );
}

/** Opens a map that throws, and removes that expected error from `app.errors`. */
export async function causeRenderError(app) {
  await app.updateDevice({hasMapError: true});
  await app.pressButton(app.t('route.showMap'));
  await expect(app.getText(app.t('common.crashTitle'))).toBeVisible();
  expect(app.errors.splice(0)).toEqual([
    expect.stringContaining('hasMapError'),
  ]);
}
