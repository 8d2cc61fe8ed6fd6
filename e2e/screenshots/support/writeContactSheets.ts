import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {groupBy} from '@dinavaravu/domain';
import {chromium} from '@playwright/test';
import {findChromium} from '../../support/findChromium';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../artifacts/screenshots', import.meta.url),
);

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, '../contact-sheets');
const IMAGES_PER_SHEET = 10;
const SHEET_STYLE =
  'display:inline-grid;grid-template-columns:repeat(5,auto);gap:10px;padding:10px;background:#8a90a0;font:600 15px sans-serif';

function renderFigure(imagePath) {
  const base64 = readFileSync(path.join(OUTPUT_DIRECTORY, imagePath), 'base64');
  return `<div><div>${path.basename(imagePath, '.png')}</div><img src="data:image/png;base64,${base64}"></div>`;
}

export default async function writeContactSheets() {
  const imagePaths = readdirSync(OUTPUT_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.png'))
    .sort();
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({viewport: {width: 2000, height: 1700}});
  for (const [directory, paths] of groupBy(imagePaths, path.dirname)) {
    for (let sheetNumber = 1; paths.length > 0; sheetNumber += 1) {
      const figures = paths.splice(0, IMAGES_PER_SHEET).map(renderFigure);
      await page.setContent(
        `<main style="${SHEET_STYLE}">${figures.join('')}</main>`,
      );
      const fileName = `${directory.replace(path.sep, '-')}-${sheetNumber}.jpg`;
      await page
        .locator('main')
        .screenshot({path: path.join(SHEET_DIRECTORY, fileName), quality: 90});
    }
  }
  await browser.close();
}
