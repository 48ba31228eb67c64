import { createHold, getButton, getTab, test, VENUE_NAME } from './booking.mjs';
import { PLAYER_EMAIL, createUniqueEmail, expect, setOffline } from './index.mjs';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test.use({ serverName: 'preview' });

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

test('dragging the map sheet by a card does not open the venue', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  const card = getButton(page, new RegExp(`^${VENUE_NAME}`));
  await card.hover();
  const { x, y, width } = await card.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 350, { steps: 10 });
  await page.mouse.up();

  await getTab(page, 'Perfil').click();
  await expect(getTab(page, 'Perfil')).toHaveAttribute('aria-selected', 'true');
});

test('the dev panel marks a payment as paid', async ({ openApp, createApi, court }) => {
  const api = await createApi(createUniqueEmail());
  await createHold(api, court);
  const page = await openApp({ viewport: DESKTOP_VIEWPORT });

  await getButton(page, 'Mark paid').first().click();

  await expect.poll(() => api.get('/holds')).toEqual([]);
  await expect(page.getByText('300,00 · pix · paid').first()).toBeVisible();
});

test('the dev panel advances the server clock', async ({ openApp, control }) => {
  const readClockMs = async () => Date.parse((await control.getClock()).now);
  const page = await openApp({ viewport: DESKTOP_VIEWPORT });
  const startMs = await readClockMs();

  await getButton(page, '+1 h').click();

  await expect.poll(readClockMs).toBeGreaterThanOrEqual(startMs + 60 * 60 * 1000);
});

test('the dev panel delivers a push message to the framed app', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail(), viewport: DESKTOP_VIEWPORT });
  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByTestId('map')).toBeVisible();

  await page.getByText('Push notification').click();
  await getButton(page, 'Emit push').click();

  await expect(phone.getByText('Seu jogo é hoje')).toBeVisible();
});
