import {addDays, buildDaySessionId} from '@dinavaravu/domain';

/** A list row's name is all of its text, so it is matched by its start. */
export const getRow = (app, title) =>
  app.page.getByRole('button', {name: new RegExp(`^${title} `)});

export async function openCustomers(openApp, client, options) {
  const app = await openApp(client.staff.phone, options);
  await app.openTab(app.t('tabs.customers'));
  return app;
}

export async function openCustomerForm(app, name = 'Meena Stores') {
  await getRow(app, name).click();
  await app.pressButton(app.t('customers.edit'));
}

/** Opens the first loan of a customer in the Customers list. */
export async function openLoan(app, name = 'Meena Stores') {
  await getRow(app, name).click();
  await getRow(app, app.t('loans.title')).first().click();
}

export async function openLine(app, name = 'Market line') {
  await app.chooseOption(app.t('lines.title'));
  await getRow(app, name).click();
}

export async function fillLoanAmounts(
  app,
  {principal, totalPayable, instalment},
) {
  await app.fillField(app.t('loans.principal'), principal);
  await app.fillField(app.t('loans.totalPayable'), totalPayable);
  await app.fillField(app.t('domain.instalment'), instalment);
}

/** Records one entry a day from `firstDate`. A null leaves its day without a visit. */
export async function addDailyEntries({agent, addEntry}, firstDate, entries) {
  for (const [index, values] of entries.entries()) {
    const date = addDays(firstDate, index);
    const daySessionId = buildDaySessionId(agent.staff.id, date);
    const recordedAt = `${date}T04:00:00.000Z`;
    if (values) {
      await agent
        .put(`/day-sessions/${daySessionId}`, {
          date,
          openingCash: 0,
          openedAt: recordedAt,
        })
        .expect(200);
      await addEntry({daySessionId, recordedAt, ...values});
    }
  }
}
