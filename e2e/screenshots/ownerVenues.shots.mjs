import { getButton, VENUE_NAME } from '../support/booking.mjs';
import {
  captureOffline,
  captureRequestStates,
  captureSheet,
  captureVisible,
  closeSheet,
} from '../support/captureStates.mjs';
import { createDraftOwner, openOwnerTab, switchToOwnerMode } from '../support/dashboard.mjs';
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
  dismissToast,
  fillCourtDetails,
  getBasePriceField,
  getPicturePath,
  getPlaceSuggestion,
  getTab,
  getTextField,
  openPinStep,
  pickPhotos,
  pressBack,
  pressContinue,
  saveCourt,
  startNewVenue,
} from '../support/ownerVenue.mjs';

const TAB_NAME = /Arenas|Venues/;
const LIST_URL = /\/owner\/venues$/;
const LISTING_URL = /\/owner\/venues\/[\w-]+$/;
const UPLOAD_URL = /\/photos$/;

test.use({ serverName: 'owner-venue-screenshots' });

const leavePending = () => {};
const failRequest = route => route.fulfill({ status: 500, json: { code: 'internal_error' } });

const openVenueList = openApp => openOwnerTab(openApp, OWNER_EMAIL, TAB_NAME);
const getVenueCard = page => getButton(page, new RegExp(`(No mapa|Live).*${VENUE_NAME}`));

test('new venue', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await startNewVenue(page);
  await expect(getPlaceSuggestion(page)).toBeVisible();
  await capture(page, 'owner-venue-editor');
  await getPlaceSuggestion(page).click();
  await openPinStep(page);
  await expect(page.getByRole('img', { name: /Pino da arena|Venue pin/ })).toBeVisible();
  await capture(page, 'owner-venue-pin');
  await captureOffline(page, 'owner-venue-pin-offline');
  await confirmPin(page);
  await expect(page.getByText(/^1 (de|of) 4$/)).toBeVisible();
  await dismissToast(page);
  await capture(page, 'owner-checklist-new');

  await getButton(page, /^(Fotos|Photos)/).click();
  await expect(getButton(page, /Galeria|Library/)).toBeVisible();
  await capture(page, 'owner-photos-empty');
  await pickPhotos(page, ['beach-drone', 'beach-courtside', 'padel-drone'].map(getPicturePath));
  await expect(getButton(page, /(Foto|Photo) 3/)).toBeVisible();
  await getButton(page, /(Foto|Photo) 2/).click();
  await captureSheet(page, 'owner-photo-actions');
  await closeSheet(page);
  await pressBack(page);
  await expect(page.getByText(/^2 (de|of) 4$/)).toBeVisible();
  await capture(page, 'owner-checklist');

  await getButton(page, /Quadras e preços|Courts and prices/).click();
  await pressContinue(page);
  await expect(page.getByText(/Informe o nome|Enter the court/)).toBeVisible();
  await capture(page, 'owner-court-errors');
  await fillCourtDetails(page);
  await pressContinue(page);
  await captureVisible(page, getButton(page, /Abre às|Opens at/), 'owner-court-new-hours');
  await pressContinue(page);
  await captureVisible(page, getBasePriceField(page), 'owner-court-new-prices');
  await getBasePriceField(page).fill('100');
  await saveCourt(page);

  await getButton(page, /^Areia 1/).click();
  await getButton(page, /Excluir quadra|Delete court/).click();
  await getButton(page, /^(Excluir|Delete)$/).click();
  await captureVisible(page, page.getByText(/Nenhuma quadra|No courts yet/), 'owner-courts-empty');
});

test('live venue', async ({ openApp }) => {
  const page = await openVenueList(openApp);
  await expect(getVenueCard(page)).toBeVisible();
  await capture(page, 'owner-venues');
  await getVenueCard(page).click();
  await getButton(page, /Pausar arena|Pause venue/).click();
  await captureSheet(page, 'owner-venue-pause');
  await closeSheet(page);
  await capture(page, 'owner-checklist-live');
  await getButton(page, /Pausar arena|Pause venue/).click();
  await getButton(page, /^(Pausar|Pause)$/).click();
  const resumeButton = getButton(page, /Reativar arena|Resume bookings/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureVisible(page, resumeButton, 'owner-checklist-paused');
  await resumeButton.click();
  await expect(getButton(page, /Pausar arena|Pause venue/)).toBeVisible();
  await dismissToast(page);

  await getButton(page, /Endereço e|Address and/).click();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'owner-venue-editor-saved');
  await pressBack(page);

  await getButton(page, /^(Fotos|Photos)/).click();
  await page.route(UPLOAD_URL, leavePending);
  await page.route(UPLOAD_URL, failRequest, { times: 1 });
  await pickPhotos(page, ['padel-drone', 'futsal-stands'].map(getPicturePath));
  await expect(getButton(page, /Enviar de novo|Upload again/)).toBeVisible();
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
  await captureSheet(page, 'owner-court-commitments');
  await closeSheet(page);
  await capture(page, 'owner-court-details');

  await getTab(page, /Horários|Hours/).click();
  await getButton(page, /^Intervalo?$/).click();
  await getButton(page, /Copiar para|Copy to/).click();
  await captureSheet(page, 'owner-court-copy-hours');
  await closeSheet(page);
  await capture(page, 'owner-court-hours');

  await getTab(page, /Preços|Prices/).click();
  await getButton(page, /^(Adicionar|Add)$/).click();
  await getTextField(page, /Preço especial|Special price/).fill('130');
  await expect(page.getByRole('img', { name: /R\$\s130/ }).first()).toBeAttached();
  await capture(page, 'owner-court-price-rule');
  await page.getByRole('button', { expanded: true }).click();
  await getBasePriceField(page).scrollIntoViewIfNeeded();
  await capture(page, 'owner-court-prices');
  await getButton(page, /Ver valores|Show amounts/).click();
  await getButton(page, /Ocultar valores|Hide amounts/).scrollIntoViewIfNeeded();
  await capture(page, 'owner-court-amounts');
  await getButton(page, /Copiar de outra|Copy from another/).click();
  await captureSheet(page, 'owner-court-copy-prices');
  await closeSheet(page);
});

test('loading, error and offline', async ({ openApp }) => {
  const page = await openApp({ email: OWNER_EMAIL });
  await captureRequestStates(page, LIST_URL, 'owner-venues', async () => {
    await switchToOwnerMode(page);
    await getTab(page, TAB_NAME).click();
  });
  await captureRequestStates(page, LISTING_URL, 'owner-checklist', () =>
    getVenueCard(page).click(),
  );
  await expect(getButton(page, /Pausar arena|Pause venue/)).toBeVisible();

  await setOffline(page, true);
  const captureWhileOffline = name =>
    captureVisible(page, page.getByText('Offline.').last(), `${name}-offline`);
  await captureWhileOffline('owner-checklist');
  for (const [buttonName, name] of [
    [/Endereço e|Address and/, 'owner-venue-editor'],
    [/^(Fotos|Photos)/, 'owner-photos'],
  ]) {
    await getButton(page, buttonName).click();
    await captureWhileOffline(name);
    await pressBack(page);
  }
  await getButton(page, /Quadras e preços|Courts and prices/).click();
  await captureWhileOffline('owner-courts');
  await getButton(page, /^Society 1/).click();
  await getTab(page, /Preços|Prices/).click();
  await captureWhileOffline('owner-court');
  await pressBack(page);
  await pressBack(page);
  await pressBack(page);
  await captureWhileOffline('owner-venues');
});

test('draft without courts, and its deletion', async ({ openApp, createApi }) => {
  const page = await openOwnerTab(openApp, await createDraftOwner(createApi), /Agenda|Schedule/);
  // Only here does an editor open before the checklist has loaded the listing.
  await captureRequestStates(page, LISTING_URL, 'owner-court', () =>
    getButton(page, /quadra|court/).click(),
  );
  await expect(getTextField(page, /Nome da quadra|Court name/)).toBeVisible();
  await pressBack(page);

  await getTab(page, TAB_NAME).click();
  await getButton(page, /Praia Pinheiros/).click();
  await getButton(page, /Excluir rascunho|Delete draft/).click();
  await getButton(page, /^(Excluir|Delete)$/).click();
  await getButton(page, /Cadastrar arena|Add a venue/).click({ trial: true });
  await capture(page, 'owner-venues-empty');
  await dismissToast(page);

  await getButton(page, /Cadastrar arena|Add a venue/).click();
  await getTextField(page, /Bairro ou cidade|District or city/).fill('Xyzzy');
  await openPinStep(page);
  await captureVisible(
    page,
    page.getByText(/Não encontramos|could not find/),
    'owner-venue-editor-errors',
  );
});
