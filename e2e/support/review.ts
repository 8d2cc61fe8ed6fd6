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
