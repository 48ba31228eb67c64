import { PLAYER_EMAIL, createUniqueEmail, expect, setOffline, test } from './index.mjs';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

function requestStatus(url) {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onloadend = () => resolve(request.status);
    request.open('GET', url);
    request.send();
  });
}

test('the dev panel signs the framed app in as a test account', async ({ openApp }) => {
  const page = await openApp({ viewport: DESKTOP_VIEWPORT });
  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByRole('button', { name: 'Continuar com e-mail' })).toBeVisible();

  await page.getByRole('button', { name: PLAYER_EMAIL }).click();

  await expect(phone.getByTestId('map')).toBeVisible();
});

test('the collapsed dev panel shows delivered e-mail', async ({ openApp, createApi }) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  await api.post('/auth/email-codes', { email });
  const page = await openApp();

  await page.getByRole('button', { name: 'Dev panel' }).click();

  await expect(page.getByRole('complementary', { name: 'Dev panel' })).toContainText(email);
});

test('API requests fail only while the device is offline', async ({ openApp, server }) => {
  const page = await openApp();
  const healthUrl = `${server.apiUrl}/health`;

  await setOffline(page, true);
  expect(await page.evaluate(requestStatus, healthUrl)).toBe(0);

  await setOffline(page, false);
  expect(await page.evaluate(requestStatus, healthUrl)).toBe(200);
});
