import { getButton, test } from '../support/booking.mjs';
import { capture, createUniqueEmail, expect, OWNER_EMAIL, setOffline } from '../support/index.mjs';
import {
  createDayActions,
  getDayTile,
  getNextWeekday,
  getTile,
  openVenue,
  SATURDAY,
  showGrid,
  TUESDAY,
} from '../support/venue.mjs';

const VENUE_URL = /\/venues\/[\w-]+$/;
const SLOTS_URL = /\/slots\?/;

test.use({ serverName: 'venue-screenshots' });

async function openSeededVenue(openApp, { email = createUniqueEmail(), routes = [] } = {}) {
  const page = await openApp({ email });
  for (const [url, handleRoute] of routes) {
    await page.route(url, handleRoute);
  }
  await openVenue(page);
  return page;
}

function scrollGrid(page, top) {
  return page.getByTestId('venue-scroll-view').evaluate((view, y) => (view.scrollTop = y), top);
}

const leavePending = () => {};

function failRequest(route) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return route.fulfill({ status: 500, headers, json: { code: 'internal_error' } });
}

function overrideVenue(overrides) {
  return async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  };
}

test('venue detail', async ({ openApp, control }) => {
  const page = await openSeededVenue(openApp);
  await showGrid(page, 'Society 1', await getNextWeekday(control, TUESDAY));
  await expect(getTile(page, '18:00')).toBeEnabled();
  await scrollGrid(page, 0);
  await capture(page, 'venue');

  await page.getByText(/Ver preços|See prices/).click();
  await expect(page.getByRole('dialog').getByText('18:00 – 22:00')).toBeInViewport();
  await capture(page, 'venue-weekly-prices');
});

test('slot grid', async ({ openApp, control, createApi, court }) => {
  const tuesday = await getNextWeekday(control, TUESDAY);
  const { holdHour, blockHours } = createDayActions(createApi, court, tuesday);
  await blockHours(14, 16);
  await control.sendPaymentEvent((await holdHour(20)).paymentId, 'paid');
  await holdHour(21);
  const email = createUniqueEmail();
  const page = await openSeededVenue(openApp, { email });
  await showGrid(page, court.name, tuesday);

  await getTile(page, '18:00').click();
  await getTile(page, '19:00').click();
  await scrollGrid(page, 10_000);
  await capture(page, 'venue-selection');

  await setOffline(page, true);
  await expect(page.getByText('Offline.').filter({ visible: true })).toBeVisible();
  await capture(page, 'venue-offline');

  await page.route(SLOTS_URL, failRequest);
  await setOffline(page, false);
  await expect(page.getByText(/^(Sem atualização|Not updating)\.\s*$/)).toBeVisible();
  await capture(page, 'venue-stale');
  await page.unroute(SLOTS_URL);

  const otherHold = await holdHour(19);
  await expect(page.getByText(/acabou de ser ocupado|was just taken/)).toBeVisible();
  await capture(page, 'venue-selection-taken');

  await court.setPrice(18000);
  await expect(page.getByText(/O preço mudou|The price changed/)).toBeVisible();
  await capture(page, 'venue-selection-repriced');

  await court.setPrice(15000);
  await otherHold.release();
  await holdHour(19, email);
  await expect(getTile(page, /19:00, (Seu horário|Your hold)/)).toBeVisible();
  await getTile(page, '18:00').click();
  await capture(page, 'venue-own-hold');
});

test('days without a free slot', async ({ openApp, control, createApi, court }) => {
  const ownerApi = await createApi(OWNER_EMAIL);
  await ownerApi.put(`/courts/${court.id}`, {
    name: court.name,
    sports: ['futsal'],
    surface: 'wood',
    openingHours: { [TUESDAY]: [{ open: '18:00', close: '22:00' }] },
    basePriceCents: 12000,
  });
  const tuesday = await getNextWeekday(control, TUESDAY);
  await createDayActions(createApi, court, tuesday).blockHours(18, 22);
  const page = await openSeededVenue(openApp);
  const nextDayButton = getButton(page, /Próximo dia livre|Next free day/);

  await showGrid(page, court.name, tuesday);
  await expect(getTile(page, '18:00')).toBeDisabled();
  await expect(nextDayButton).toBeVisible();
  await scrollGrid(page, 10_000);
  await capture(page, 'venue-full-day');

  await getDayTile(page, await getNextWeekday(control, SATURDAY)).click();
  await expect(page.getByText(/Quadra fechada|Court closed/)).toBeVisible();
  await expect(nextDayButton).toBeVisible();
  await capture(page, 'venue-closed-day');
});

const LOADING_LABEL = /Carregando|Loading/;
const ERROR_TITLE = /Não foi possível carregar|We couldn't load this/;
const LONG_NAME = 'Complexo Poliesportivo Professora Maria Aparecida de Albuquerque';

for (const [name, route, expectedText] of [
  ['venue-error', [VENUE_URL, failRequest], ERROR_TITLE],
  ['venue-slots-error', [SLOTS_URL, failRequest], ERROR_TITLE],
  ['venue-long-name', [VENUE_URL, overrideVenue({ name: LONG_NAME })], LONG_NAME],
  ['venue-own', [VENUE_URL, overrideVenue({ isOwnVenue: true })], /é sua|your venue/],
  ['venue-paused', [VENUE_URL, overrideVenue({ status: 'paused' })], /pausou|has paused/],
  [
    'venue-no-courts',
    [VENUE_URL, overrideVenue({ courts: [], photos: [] })],
    /sem quadras|No courts yet/,
  ],
]) {
  test(name, async ({ openApp }) => {
    const page = await openSeededVenue(openApp, { routes: [route] });
    await page.getByText(expectedText).scrollIntoViewIfNeeded();
    await capture(page, name);
  });
}

for (const [name, url] of [
  ['venue-loading', VENUE_URL],
  ['venue-slots-loading', SLOTS_URL],
]) {
  test(name, async ({ openApp }) => {
    const page = await openSeededVenue(openApp, { routes: [[url, leavePending]] });
    await expect(page.getByRole('radiogroup')).toHaveCount(url === SLOTS_URL ? 2 : 0);
    await expect(page.getByRole('progressbar', { name: LOADING_LABEL })).toBeVisible();
    await capture(page, name);
  });
}
