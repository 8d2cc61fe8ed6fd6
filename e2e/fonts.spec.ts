import {readdirSync} from 'node:fs';
import path from 'node:path';
import {startVisit} from './support/collection';
import {expect, test} from './support/fixtures';

const BUNDLED_FONT_FAMILIES = readdirSync(
  new URL('../src/assets/fonts/', import.meta.url),
)
  .filter(fileName => fileName.endsWith('.ttf'))
  .map(fileName => path.basename(fileName, '.ttf'));

/** Runs in the page. It includes the mounted screens under the visible one. */
function listTextFonts() {
  const textFonts = [];
  const root = document.getElementById('root');
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const {textContent: text, parentElement} = walker.currentNode;
    const {fontFamily} = getComputedStyle(parentElement);
    textFonts.push({text, fontFamily});
  }
  return textFonts;
}

// The system fonts of some Android phones clip the end of a number.
for (const language of ['en', 'ta']) {
  test(`all ${language} text from Today to the receipt, digits too, uses a bundled font`, async ({
    business,
    openApp,
  }) => {
    const app = await startVisit(business, openApp, {language});
    await app.pressButton(app.t('visit.save.cash', {amount: '₹500.00'}));
    await expect(app.getButton(app.t('receipt.share'))).toBeVisible();

    const textFonts = await app.page.evaluate(listTextFonts);

    expect(textFonts.map(({text}) => text)).toContain('₹4,500.00');
    expect(
      textFonts.filter(
        ({fontFamily}) => !BUNDLED_FONT_FAMILIES.includes(fontFamily),
      ),
    ).toEqual([]);
  });
}
