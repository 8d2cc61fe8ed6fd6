import path from 'node:path';
import {expect, test as base} from '../../support/fixtures';
import {findLayoutDefects} from './findLayoutDefects';
import {LARGE_TEXT_CSS} from './largeText';
import {OUTPUT_DIRECTORY} from './writeContactSheets';

export {expect};

// The default display is last, so a scenario continues in it.
const DISPLAYS = [
  {displayName: '320', width: 320, height: 640},
  {displayName: 'large-text', width: 360, height: 780, css: LARGE_TEXT_CSS},
  {displayName: '360', width: 360, height: 780},
];
const LAYOUT_FRAME_COUNT = 6;

export const test = base.extend({
  language: ['en', {option: true}],
  openApp: ({openApp, language}, provideFixture) =>
    provideFixture((phone, options) => openApp(phone, {language, ...options})),
});

/** A component that measures itself needs a few frames to settle after a resize. */
async function waitForLayout(page) {
  for (let frameIndex = 0; frameIndex < LAYOUT_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Checks the current screen on each display and saves it as `<scenario file>/<language>-<display>/<name>.png`. */
export async function captureScreen({page}, name) {
  const {file, project} = test.info();
  for (const {displayName, width, height, css} of DISPLAYS) {
    await page.setViewportSize({width, height});
    const styleTag = css && (await page.addStyleTag({content: css}));
    await waitForLayout(page);
    const imagePath = path.join(
      path.basename(file, '.screens.ts'),
      `${project.name}-${displayName}`,
      `${name}.png`,
    );
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, imagePath)});
    const defects = await page.evaluate(findLayoutDefects, {
      isTextEnlarged: Boolean(css),
    });
    expect.soft(defects, imagePath).toEqual([]);
    await styleTag?.evaluate(element => element.remove());
  }
}
