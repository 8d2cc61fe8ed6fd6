import {expect} from '@playwright/test';

/** A sortable grid ignores presses until it has measured its rows and positioned them absolutely. */
function waitUntilSortable(handle) {
  return expect(
    handle.locator('xpath=ancestor::*[contains(@style, "position: absolute")]'),
  ).toBeAttached();
}

/** Drags the row of `handle` down past the row of `target`, in one fast movement. */
export async function dragBelow({page}, handle, target) {
  await waitUntilSortable(handle);
  await handle.hover();
  const {x, y, height} = await target.boundingBox();

  await Promise.all([
    page.mouse.down(),
    page.mouse.move(x + 20, y + height / 2),
  ]);
  await expect.poll(async () => (await target.boundingBox()).y).toBeLessThan(y);
  await page.mouse.up();
}
