import {expect} from '@playwright/test';

export async function openReports(app) {
  await app.pressButton(app.t('dashboard.reports'));
  await expect(app.getByRole('heading', app.t('reports.title'))).toBeVisible();
}

/** Presses a row of the Reports screen. `name` is a section of the `reports` translations. */
export function openReport(app, name) {
  return app
    .getText(app.t(`reports.${name}.title`))
    .last()
    .click();
}

export async function openStatement(app, customerName) {
  await openReport(app, 'statement');
  await app.page.getByRole('button', {name: customerName}).first().click();
}

export async function filterReport(app, lineOrAgentName) {
  await app.pressButton(app.t('reports.filter'));
  await app.page.getByRole('radio', {name: lineOrAgentName}).click();
}
