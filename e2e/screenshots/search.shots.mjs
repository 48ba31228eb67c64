import { getButton, getHeading } from '../support/booking.mjs';
import { captureOffline, captureRequestStates, captureVisible } from '../support/captureStates.mjs';
import { capture, createUniqueEmail, expect, test } from '../support/index.mjs';
import { getDayTile, getNextWeekday, openVenue, TUESDAY } from '../support/venue.mjs';

const VENUE_SEARCH_URL = /\/venues\?/;
const LONG_NAME = 'Complexo Poliesportivo Professora Maria Aparecida de Albuquerque';
const MANAUS = { lat: -3.119, lng: -60.0217 };

async function openMap(openApp, options) {
  const page = await openApp({ email: createUniqueEmail(), ...options });
  await expect(getButton(page, /Ver lista|Show list/)).toBeAttached();
  return page;
}

test('results', async ({ openApp }) => {
  const page = await openMap(openApp);
  await capture(page, 'map');

  await getButton(page, /^(No mapa|On the map): .*R\$/)
    .first()
    .dispatchEvent('click');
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

test('offline, then long names', async ({ openApp }) => {
  const page = await openMap(openApp);
  await page.route(VENUE_SEARCH_URL, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].name = LONG_NAME;
    await route.fulfill({ response, json });
  });
  await captureOffline(page, 'map-offline');
  await captureVisible(page, page.getByText(LONG_NAME), 'map-long-name');
});

test('dragged map', async ({ openApp }) => {
  const page = await openMap(openApp);
  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.mouse.move(170, 230, { steps: 4 });
  await page.mouse.up();
  await expect(getButton(page, /Buscar nesta área|Search this area/)).toBeVisible();
  await capture(page, 'map-dragged');
});

test('filters', async ({ openApp, control }) => {
  const page = await openMap(openApp);
  const resultsButton = getButton(page, /^(Ver|Show) \d+ /);
  await getButton(page, /^(Filtros|Filters)/).click();
  await expect(resultsButton).toBeVisible();
  await capture(page, 'filters');
  await captureOffline(page, 'filters-offline');

  await getDayTile(page, await getNextWeekday(control, TUESDAY)).click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await page.getByRole('radio', { name: /^2 (horas|hours)/ }).click();
  await expect(resultsButton).toBeVisible();
  await capture(page, 'filters-time');

  await resultsButton.click();
  await expect(page.getByText(/com horário livre|with a free court/)).toBeVisible();
  await expect(getButton(page, /^(Livre|Free): /).first()).toBeInViewport({ ratio: 1 });
  await capture(page, 'map-by-time');

  await getButton(page, /^(Ordenar por|Sort by)/).click();
  await expect(page.getByRole('radio', { name: /Menor preço|Lowest price/ })).toBeInViewport({
    ratio: 1,
  });
  await capture(page, 'map-sort');
});

test('place search', async ({ openApp }) => {
  const page = await openMap(openApp);
  await getButton(page, /^(Mudar o local|Change the search)/).click();
  await expect(getButton(page, 'Recife')).toBeVisible();
  await capture(page, 'places');
  await captureOffline(page, 'places-offline');

  await captureRequestStates(page, /\/places\?/, 'places', () =>
    page.getByRole('textbox').fill('santa'),
  );
  await expect(getButton(page, /^Santana/).first()).toBeVisible();
  await capture(page, 'places-suggestions');

  await page.getByRole('textbox').fill('Rua Harmonia, 820, São Paulo');
  await expect(page.getByText(/não a rua|not the street/)).toBeVisible();
  await capture(page, 'places-address');

  await page.getByRole('textbox').fill('xyzzy');
  await expect(page.getByText(/Não achamos esse|could not find/)).toBeVisible();
  await capture(page, 'places-empty');
});

test('venue details and photos', async ({ openApp }) => {
  const page = await openMap(openApp);
  await openVenue(page);
  await expect(page.getByText(/^(Live|Ao vivo)$/)).toBeVisible();

  const classesTab = page.getByRole('tab', { name: /Aulas|Classes/ });
  await captureRequestStates(page, /\/venues\/[\w-]+\/classes/, 'venue-classes', () =>
    classesTab.click(),
  );

  await page.getByRole('tab', { name: /Sobre|About/ }).click();
  await capture(page, 'venue-about');
  await captureOffline(page, 'venue-about-offline');

  await getButton(page, /(Ampliar foto|Enlarge photo) 1/).click();
  await getButton(page, /Próxima foto|Next photo/).click();
  await expect(page.getByRole('img', { name: /^(Foto|Photo) 2 / })).toBeVisible();
  await capture(page, 'venue-photo-viewer');

  await page.route(/\/photos\//, route => route.abort());
  await getButton(page, /Próxima foto|Next photo/).click();
  await expect(page.getByRole('img', { name: /^(Foto|Photo) 3 / })).toBeVisible();
  await getButton(page, /Próxima foto|Next photo/).click();
  await captureVisible(
    page,
    getHeading(page, /carregar|load this/).first(),
    'venue-photo-viewer-error',
  );

  await getButton(page, /Fechar|Close/).click();
  await page.getByText(/Cancelamento grátis|Free cancellation/).scrollIntoViewIfNeeded();
  await capture(page, 'venue-about-policies');
});

test('venue that is gone', async ({ openApp }) => {
  const page = await openMap(openApp);
  await page.route(/\/venues\/[\w-]+$/, route =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await openVenue(page);
  await expect(getButton(page, /Ver outras arenas|See other venues/)).toBeVisible();
  await capture(page, 'venue-gone');
});
