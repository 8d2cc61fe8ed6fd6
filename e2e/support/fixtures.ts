import {test as base, expect} from '@playwright/test';
import {createDevApp} from '../../server/dev/createDevApp';
import {createBusinessFixture} from '../../server/test/support/businessFixture';
import {
  listenOnLoopback,
  START_TIME_MS,
} from '../../server/test/support/loopbackServer';
import {launchApp} from './app';
import {createDemoStorage, DEMO_TIME_MS} from './demoStorage';

export {expect};

export const test = base.extend({
  /** Starts the server with the demo business, in the afternoon. */
  hasDemoData: [false, {option: true}],

  /** The real server on its own database. Its clock runs from a fixed time, which the app follows. */
  async server({hasDemoData}, provideFixture) {
    const storage = hasDemoData ? await createDemoStorage() : {};
    const offsetMs = (hasDemoData ? DEMO_TIME_MS : START_TIME_MS) - Date.now();
    const server = await listenOnLoopback(
      {...storage, getTimeMs: () => Date.now() + offsetMs},
      createDevApp,
    );
    await provideFixture(server);
    server.listener.close();
    server.listener.closeAllConnections();
  },

  /** A business with staff, one assigned line, one customer and one loan, and API helpers. */
  business: async ({server}, provideFixture) =>
    provideFixture(await createBusinessFixture(server)),

  /** Opens the app on a new phone, signed in as `phone` if that is given. */
  async openApp({browser, server}, provideFixture) {
    const apps = [];
    await provideFixture(async (phone, options) => {
      const app = await launchApp(await browser.newContext(), server, options);
      apps.push(app);
      if (phone) {
        await app.chooseLanguage();
        await app.signIn(phone);
      }
      return app;
    });
    await Promise.all(apps.map(app => app.page.context().close()));
    expect(apps.flatMap(app => app.errors)).toEqual([]);
  },
});
