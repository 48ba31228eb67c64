import { getButton, VENUE_NAME } from '../support/booking.mjs';
import {
  capture,
  createUniqueEmail,
  expect,
  OWNER_EMAIL,
  setOffline,
  test,
} from '../support/index.mjs';
import {
  confirmPin,
  getBasePriceField,
  getPicturePath,
  getPlaceSuggestion,
  getTab,
  openPinStep,
  pickPhotos,
  pressBack,
  pressContinue,
  startNewVenue,
} from '../support/ownerVenue.mjs';

const LIST_URL = /\/owner\/venues$/;
const LISTING_URL = /\/owner\/venues\/[\w-]+$/;
const UPLOAD_URL = /\/photos$/;

test.use({ serverName: 'owner-venue-screenshots' });

const leavePending = () => {};

function answerWith(status, json) {
  return route => route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

const failRequest = answerWith(500, { code: 'internal_error' });

async function openVenueList(openApp, routes = []) {
  const page = await openApp({ email: OWNER_EMAIL });
  for (const [url, handleRoute] of routes) {
    await page.route(url, handleRoute);
  }
  await getTab(page, /Perfil|Profile/).click();
  await getButton(page, /modo dono|owner mode/).click();
  await getTab(page, /Arenas|Venues/).click();
  return page;
}

const getVenueCard = page => getButton(page, new RegExp(`(No mapa|Live).*${VENUE_NAME}`));

async function captureSheet(page, name, closeLabel) {
  const closeButton = page.getByRole('dialog').getByRole('button', { name: closeLabel });
  await closeButton.click({ trial: true });
  await capture(page, name);
  await closeButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('new venue', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await startNewVenue(page);
  await expect(getPlaceSuggestion(page)).toBeVisible();
  await capture(page, 'owner-venue-editor');
  await getPlaceSuggestion(page).click();
  await openPinStep(page);
  await expect(page.getByRole('img', { name: /Pino da arena|Venue pin/ })).toBeVisible();
  await capture(page, 'owner-venue-pin');
  await confirmPin(page);
  await expect(page.getByText(/^1 (de|of) 4$/)).toBeVisible();
  await capture(page, 'owner-checklist-new');

  await getButton(page, /^(Fotos|Photos)/).click();
  await expect(getButton(page, /Galeria|Library/)).toBeVisible();
  await capture(page, 'owner-photos-empty');
  await pickPhotos(page, ['beach-drone', 'beach-courtside', 'padel-drone'].map(getPicturePath));
  await expect(getButton(page, /(Foto|Photo) 3/)).toBeVisible();
  await getButton(page, /(Foto|Photo) 2/).click();
  await captureSheet(page, 'owner-photo-actions', /Fechar|Close/);
  await pressBack(page);
  await expect(page.getByText(/^2 (de|of) 4$/)).toBeVisible();
  await capture(page, 'owner-checklist');

  await getButton(page, /Quadras e preços|Courts and prices/).click();
  await pressContinue(page);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture(page, 'owner-court-errors');
});

test('live venue', async ({ openApp }) => {
  const page = await openVenueList(openApp);
  await expect(getVenueCard(page)).toBeVisible();
  await capture(page, 'owner-venues');
  await getVenueCard(page).click();
  await getButton(page, /Pausar arena|Pause venue/).click();
  await captureSheet(page, 'owner-venue-pause', /Manter|Keep/);
  await capture(page, 'owner-checklist-live');

  await getButton(page, /Endereço e|Address and/).click();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'owner-venue-editor-saved');
  await pressBack(page);

  await getButton(page, /^(Fotos|Photos)/).click();
  await page.route(UPLOAD_URL, leavePending);
  await page.route(UPLOAD_URL, failRequest, { times: 1 });
  await pickPhotos(page, ['padel-drone', 'futsal-stands'].map(getPicturePath));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'owner-photos');
});

test('court editor', async ({ openApp }) => {
  const page = await openVenueList(openApp);
  await getVenueCard(page).click();
  await getButton(page, /Quadras e preços|Courts and prices/).click();
  await expect(getButton(page, /^Society 1/)).toBeVisible();
  await capture(page, 'owner-courts');
  await getButton(page, /^Society 1/).click();
  await getButton(page, /Excluir quadra|Delete court/).click();
  await getButton(page, /^(Excluir|Delete)$/).click();
  await captureSheet(page, 'owner-court-commitments', /Fechar|Close/);
  await capture(page, 'owner-court-details');

  await getTab(page, /Horários|Hours/).click();
  await getButton(page, /^Intervalo?$/).click();
  await getButton(page, /Copiar para|Copy to/).click();
  await captureSheet(page, 'owner-court-copy-hours', /Cancel/);
  await capture(page, 'owner-court-hours');

  await getTab(page, /Preços|Prices/).click();
  await getButton(page, /^(Adicionar|Add)$/).click();
  await page.getByRole('textbox', { name: /Preço especial|Special price/ }).fill('130');
  await expect(page.getByRole('img', { name: /R\$\s130/ }).first()).toBeAttached();
  await capture(page, 'owner-court-price-rule');
  await page.getByRole('button', { expanded: true }).click();
  await getBasePriceField(page).scrollIntoViewIfNeeded();
  await capture(page, 'owner-court-prices');

  await setOffline(page, true);
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture(page, 'owner-court-offline');
});

for (const [state, handleRoute, getContent] of [
  ['loading', leavePending, page => page.getByRole('progressbar')],
  ['error', failRequest, page => getButton(page, /Tentar de novo|Try again/)],
]) {
  test(`venue list and checklist, ${state}`, async ({ openApp }) => {
    const listPage = await openVenueList(openApp, [[LIST_URL, handleRoute]]);
    await expect(getContent(listPage).last()).toBeVisible();
    await capture(listPage, `owner-venues-${state}`);

    const page = await openVenueList(openApp, [[LISTING_URL, handleRoute]]);
    await getVenueCard(page).click();
    await expect(getContent(page).last()).toBeVisible();
    await capture(page, `owner-checklist-${state}`);
  });
}

test('empty venue list', async ({ openApp }) => {
  const page = await openVenueList(openApp, [[LIST_URL, answerWith(200, { items: [] })]]);
  await expect(getButton(page, /Cadastrar arena|Add a venue/).last()).toBeVisible();
  await capture(page, 'owner-venues-empty');
});
