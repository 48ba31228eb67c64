import { capture, createUniqueEmail, expect, setOffline, test } from '../support/index.mjs';

const VENUE_SEARCH_URL = /\/venues\?/;
const MANAUS = { lat: -3.119, lng: -60.0217 };

const getButton = (page, name) => page.getByRole('button', { name });

async function openMap(openApp, options) {
  const page = await openApp({ email: createUniqueEmail(), ...options });
  await expect(getButton(page, /Ver lista|Show list/)).toBeAttached();
  return page;
}

test('results', async ({ openApp }) => {
  const page = await openMap(openApp);
  await capture(page, 'map');

  await getButton(page, /(No mapa|On the map): Arena Vila Madalena/).dispatchEvent('click');
  await capture(page, 'map-selected');

  await getButton(page, /Ver lista|Show list/).click();
  await expect(getButton(page, /Ver mapa|Show map/)).toBeVisible();
  await capture(page, 'map-list');
});

test('location explanation', async ({ openApp }) => {
  const page = await openMap(openApp, { permission: 'undetermined' });
  const declineButton = getButton(page, /Agora não|Not now/);
  await expect(declineButton).toBeInViewport({ ratio: 1 });
  await capture(page, 'map-location-explanation');

  await declineButton.click();
  await expect(declineButton).toBeHidden();
  await capture(page, 'map-without-location');
});

test('empty', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail(), location: MANAUS });
  await expect(getButton(page, /50 km/)).toBeInViewport({ ratio: 1 });
  await capture(page, 'map-empty');
});

test('loading, then error', async ({ openApp }) => {
  const page = await openMap(openApp);
  let resolveRoute;
  const pendingRoute = new Promise(resolve => (resolveRoute = resolve));
  await page.route(VENUE_SEARCH_URL, route => resolveRoute(route));

  await page.getByRole('radio', { name: 'Society' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'map-loading');

  await (await pendingRoute).fulfill({ status: 503 });
  await expect(getButton(page, /Tentar de novo|Try again/)).toBeInViewport({ ratio: 1 });
  await capture(page, 'map-error');
});

test('offline', async ({ openApp }) => {
  const page = await openMap(openApp);
  await setOffline(page, true);
  await expect(page.getByText('Offline.')).toBeVisible();
  await capture(page, 'map-offline');
});
