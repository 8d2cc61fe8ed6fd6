import {getStopRow} from '../support/collection';
import {expect, test} from '../support/fixtures';
import {openSetting} from '../support/settings';
import {createTranslator} from '../support/translations';

/** Names, initials, the receipt prefix and the abbreviations that Tamil keeps in Latin letters. */
const UNTRANSLATED_WORDS =
  /Sri Lakshmi Finance|Meena Stores|Market line|Simmakkal|Test agent|TA|SLF|UPI|SMS/g;

const listEnglishWords = text =>
  text.replace(UNTRANSLATED_WORDS, '').match(/[A-Za-z]{2,}/g) ?? [];

test('acceptance check 11: after a switch to Tamil, labels and the receipt text are Tamil', async ({
  business,
  openApp,
}) => {
  const t = createTranslator('ta');
  const saveLabel = t('visit.save.cash', {amount: '₹500.00'});
  await business.openDay();
  const app = await openApp(business.agent.staff.phone);
  const expectTamilScreen = async buttonName => {
    await expect(
      app.page.getByRole('button', {name: buttonName}).first(),
    ).toBeVisible();
    await expect
      .poll(async () =>
        listEnglishWords(await app.page.locator('#root').innerText()),
      )
      .toEqual([]);
  };

  await openSetting(app, 'Language');
  await app.chooseOption('தமிழ்');

  await expectTamilScreen(t('settings.signOut'));
  await app.openTab(t('tabs.route'));
  await expectTamilScreen('Meena Stores');
  await getStopRow(app).click();
  await expectTamilScreen(saveLabel);
  await app.pressButton(saveLabel);
  await expectTamilScreen(t('receipt.share'));
  await app.pressButton(t('receipt.share'));
  await expect
    .poll(async () => (await app.readDevice()).sharedItems)
    .toHaveLength(1);
  const [{message}] = (await app.readDevice()).sharedItems;
  expect(message).toContain('ரசீது எண்: SLF-');
  expect(listEnglishWords(message)).toEqual([]);
});
