import {
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getSlot,
  test,
  VENUE_NAME,
} from './support/booking.mjs';
import { createUniqueEmail, expect, OWNER_EMAIL, setOffline } from './support/index.mjs';
import { getDayTile, getNextWeekday, MONDAY, openVenue, TUESDAY } from './support/venue.mjs';

const MANAUS = { lat: -3.119, lng: -60.0217 };

const getFreeHours = page => getButton(page, /^Livre: /);
const getVenueCard = page => getButton(page, new RegExp(`^${VENUE_NAME}`));

function waitForPersistedText(page, text) {
  // The state is stored as JSON within JSON, so its quotes are escaped.
  const containsText = value =>
    Object.values(localStorage).join().replaceAll('\\', '').includes(value);
  return page.waitForFunction(containsText, text);
}

test.use({ serverName: 'search' });

// On a morning, the day's slots are on sale whatever the real time is.
test.beforeEach(async ({ control }) => {
  await control.setClock((await getNextWeekday(control, MONDAY)).hour(9).format());
});

test('acceptance check 1: a new account with no venues nearby sees "No courts here yet"', async ({
  openApp,
}) => {
  const page = await openApp({ email: createUniqueEmail(), language: 'en', location: MANAUS });

  await expect(getHeading(page, 'No courts here yet')).toBeVisible();
});

test('three taps lead from the map to a PIX code', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });

  await getFreeHours(page).first().click();
  await getButton(page, /^Continuar$/).click();
  await getPayButton(page).click();

  await expect(getButton(page, 'Copiar código PIX')).toBeVisible();
});

test('a search by day and time drops a venue once that time is taken', async ({
  openApp,
  control,
  createApi,
}) => {
  const day = await getNextWeekday(control, TUESDAY);
  const page = await openApp({ email: createUniqueEmail() });
  await getButton(page, 'Filtros').click();
  await getDayTile(page, day).click();
  await getRadio(page, '18:00').click();
  await getRadio(page, '2 horas').click();
  await getButton(page, /^Ver \d+ arenas/).click();
  await expect(getVenueCard(page)).toBeInViewport({ ratio: 1 });
  await waitForPersistedText(page, 'hourCount":2');

  const ownerApi = await createApi(OWNER_EMAIL);
  const { items: venues } = await ownerApi.get('/owner/venues');
  const start = day.clone().hour(19).format();
  const end = day.clone().hour(20).format();
  for (const court of venues.find(({ name }) => name === VENUE_NAME).courts) {
    const slots = await ownerApi.get(`/courts/${court.id}/slots?date=${day.format('YYYY-MM-DD')}`);
    if (slots.some(slot => slot.start === start && slot.state === 'free')) {
      await ownerApi.post(`/courts/${court.id}/blocks`, { start, end, reason: 'Torneio' });
    }
  }
  await page.reload();

  await expect(getFreeHours(page).first()).toHaveAccessibleName(/18:00 – 20:00/);
  await expect(getVenueCard(page)).toBeHidden();
});

test('without location, a typed address centres the search on its district', async ({
  openApp,
}) => {
  const page = await openApp({ email: createUniqueEmail(), permission: 'undetermined' });
  await getButton(page, 'Agora não').click();

  await getButton(page, /^Mudar o local da busca\. São Paulo/).click();
  await page.getByRole('textbox').fill('rua harmonia, 820 - vila madalena, SAO PAULO');
  await getButton(page, /^Vila Madalena/).click();

  await expect(getButton(page, /^Mudar o local da busca\. Vila Madalena, São Paulo/)).toBeVisible();
  await expect(getVenueCard(page)).toBeInViewport({ ratio: 1 });
  await expect(getVenueCard(page)).toContainText(/0,\d km/);
});

test('a cold start offline shows the last results and a visited venue', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await openVenue(page);
  await expect(getSlot(page, '23:00')).toBeVisible();
  await waitForPersistedText(page, 'listSlots');

  await setOffline(page, true);
  await page.goto('/');

  await expect(getVenueCard(page)).toBeVisible();
  await expect(page.getByText('Offline.')).toBeVisible();
  await expect(getFreeHours(page)).toHaveCount(0);
  await openVenue(page);
  await expect(getSlot(page, '23:00')).toBeVisible();
  await expect(page.getByText(/Offline\. Horários de/)).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText('Ao vivo')).toBeVisible();
});
