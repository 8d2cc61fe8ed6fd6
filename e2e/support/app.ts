import {fileURLToPath} from 'node:url';
import {expect} from '@playwright/test';
import {SIGN_IN_CODE} from '../../server/dev/testLogins';
import {createTranslator} from './translations';

const PREVIEW_ORIGIN = 'http://preview.localhost';
const PREVIEW_DIRECTORY = new URL('../../artifacts/preview/', import.meta.url);

/** Serves the built preview from disk. Like an installed app, it also loads while offline. */
function servePreviewFile(route) {
  const fileName =
    new URL(route.request().url()).pathname.slice(1) || 'index.html';
  return route.fulfill({
    path: fileURLToPath(new URL(fileName, PREVIEW_DIRECTORY)),
  });
}

/** Collects uncaught exceptions and console errors. A failed request is an expected event, not an error. */
function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Launches the app on a simulated phone. Its locators match only what is visible. */
export async function launchApp(
  context,
  server,
  {language = 'en', device = {}} = {},
) {
  const apiBaseUrl = `http://127.0.0.1:${server.listener.address().port}`;
  // Chromium treats a page served from disk as public, and asks before it may call a loopback API.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${PREVIEW_ORIGIN}/**`, servePreviewFile);
  await context.addInitScript(
    fakeDevice => Object.assign(window, {fakeDevice}),
    {...device, apiBaseUrl},
  );
  const page = await context.newPage();
  const errors = collectErrors(page);
  await page.goto(PREVIEW_ORIGIN);

  const t = createTranslator(language);
  const getByRole = (role, name) => page.getByRole(role, {name, exact: true});
  const app = {
    page,
    t,
    errors,
    apiBaseUrl,
    getByRole,
    getButton: name => getByRole('button', name),
    getField: name =>
      getByRole('textbox', name).or(getByRole('searchbox', name)),
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    // A sheet or dialog is rendered after the screen under it, so `last` prefers its control.
    pressButton: name => app.getButton(name).last().click(),
    chooseOption: name => getByRole('radio', name).last().click(),
    fillField: (name, value) => app.getField(name).last().fill(value),
    openTab: name => getByRole('tab', name).last().click(),
    setOffline: isOffline => context.setOffline(isOffline),
    updateDevice: changes =>
      page.evaluate(
        values => Object.assign(window.fakeDevice, values),
        changes,
      ),
    readDevice: () => page.evaluate(() => window.fakeDevice),
    waitUntilSynced: () =>
      expect(
        app.getButton(t('sync.badgeLabel', {status: t('sync.badge.synced')})),
      ).toBeVisible(),
    async chooseLanguage() {
      await app.chooseOption(language === 'en' ? 'English' : 'தமிழ்');
      await app.pressButton(t('common.continue'));
    },
    async submitCode(phone, code = SIGN_IN_CODE) {
      await app.fillField(t('auth.phone'), phone);
      await app.pressButton(t('auth.sendCode'));
      await app.fillField(t('auth.code'), code);
      await app.pressButton(t('auth.signIn'));
    },
    async signIn(phone) {
      await app.submitCode(phone);
      await expect(getByRole('tab', t('tabs.settings'))).toBeVisible();
    },
  };
  return app;
}
