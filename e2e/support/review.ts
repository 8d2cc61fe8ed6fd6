import {expect} from '@playwright/test';

/** Presses the first card or row whose text includes `text`. */
export function pressCard({page}, text) {
  return page.getByRole('button', {name: text}).first().click();
}

export async function openClose(
  app,
  agentName = 'Test agent',
  status = 'submitted',
) {
  await app.openTab(app.t('tabs.closeReview'));
  await app.chooseOption(app.t(`review.list.${status}.label`));
  await pressCard(app, agentName);
}

/** Scrolls a virtualised list until it has rendered `locator`, and brings that to the top. */
export async function scrollToRow({page}, locator) {
  await page.mouse.move(160, 320);
  await expect(async () => {
    if (!(await locator.isVisible())) {
      await page.mouse.wheel(0, 400);
    }
    await expect(locator).toBeVisible({timeout: 200});
  }).toPass({intervals: [0]});
  await locator.evaluate(element => element.scrollIntoView());
}

export async function approveClose(app) {
  const name = app.t('review.approve');
  await app.pressButton(name);
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

/** Submits the Close Day form that `app` shows. */
export async function submitClose(app, countedCash) {
  const {t} = app;
  await app.fillField(t('day.countedCash'), countedCash);
  await app.waitUntilSynced();
  await app.pressButton(t('day.submitForReview'));
  await app.pressButton(t('day.submit'));
  await expect(app.getText(t('day.awaitingReview'))).toBeVisible();
}
