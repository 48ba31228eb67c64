import { test as baseTest, expect } from '@playwright/test';
import { createControlClient } from '../../dev/controlClient.mjs';
import { DEVICE_STATE_KEY, TOKEN_KEY } from '../../dev/device/storageKeys.mjs';
import { createApiClient } from './apiClient.mjs';
import { syncDeviceClock } from './device.mjs';
import { startTestServer } from './testServer.mjs';

const LOCALES = { pt: 'pt-BR', en: 'en-US' };
const SERVER_STARTUP_TIMEOUT_MS = 180_000;

function createStorageState(token, deviceState) {
  const localStorage = [{ name: DEVICE_STATE_KEY, value: JSON.stringify(deviceState) }];
  if (token) {
    localStorage.push({ name: TOKEN_KEY, value: token });
  }
  return {
    cookies: [],
    origins: [{ origin: new URL(process.env.PREVIEW_URL).origin, localStorage }],
  };
}

export const test = baseTest.extend({
  /** The default language of `openApp`: `pt` or `en`. */
  language: ['pt', { option: true }],

  /** The system's text size on each device of `openApp`. */
  fontScale: [1, { option: true }],

  /** A file that moves the clock or edits seed data sets its own name to get a fresh server. */
  serverName: ['shared', { option: true, scope: 'worker' }],

  server: [
    async ({ serverName }, use) => {
      const server = await startTestServer();
      await use({ ...server, name: serverName });
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_STARTUP_TIMEOUT_MS },
  ],

  /** The control API. Moving the clock also moves it on every open page. */
  control: async ({ server, browser }, use) => {
    const client = createControlClient(server.controlUrl);
    const withPageSync = moveClock => async value => {
      const result = await moveClock(value);
      const pages = browser.contexts().flatMap(context => context.pages());
      await Promise.all(pages.map(syncDeviceClock));
      return result;
    };
    await use({
      ...client,
      setClock: withPageSync(client.setClock),
      advanceClock: withPageSync(client.advanceClock),
    });
  },

  /** `await createApi(email)` returns an API client signed in as `email`. */
  createApi: async ({ server, control }, use) => {
    await use(async email => {
      const { token } = await control.createSession(email);
      return createApiClient(server.apiUrl, token);
    });
  },

  /**
   * `await openApp(options)` returns a page on a new fake device, signed in when `email` is given.
   * `deviceState` sets other fields of dev/device/state.js. The remaining options, such as
   * `colorScheme`, `viewport` and `timezoneId`, go to `browser.newContext`.
   */
  openApp: async (
    { browser, server, control, language: defaultLanguage, fontScale },
    use,
    testInfo,
  ) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (options = {}) => {
      const {
        email,
        language = defaultLanguage,
        location,
        permission = 'granted',
        deviceState,
        path = '/',
        ...contextOptions
      } = options;
      const session = email && (await control.createSession(email));
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        locale: LOCALES[language],
        permissions: ['clipboard-read', 'clipboard-write'],
        reducedMotion: 'reduce',
        storageState: createStorageState(session?.token, {
          fontScale,
          position: location,
          locationPermission: permission,
          ...deviceState,
        }),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error().stack));
      await context.addInitScript(serverUrls => Object.assign(window, { serverUrls }), {
        apiUrl: server.apiUrl,
        controlUrl: server.controlUrl,
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { path: server.logPath });
    }
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
