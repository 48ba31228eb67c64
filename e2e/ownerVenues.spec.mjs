import { getButton } from './support/booking.mjs';
import { createDraftOwner, openOwnerTab } from './support/dashboard.mjs';
import { createUniqueEmail, expect, test } from './support/index.mjs';
import {
  confirmPin,
  createVenue,
  fillCourtDetails,
  getBasePriceField,
  getPicturePath,
  getPlaceSuggestion,
  getTab,
  getTextField,
  NEW_VENUE_NAME,
  openPinStep,
  pickPhotos,
  pickTime,
  pressBack,
  pressContinue,
  saveCourt,
  startNewVenue,
} from './support/ownerVenue.mjs';
import { reportPayoutAccountStatus, submitPayoutAccountForm } from './support/payoutAccount.mjs';

const PICTURE_PATH = getPicturePath('beach-drone');

// A published venue would appear in the search results of other files.
test.use({ serverName: 'owner-venues' });

test('acceptance check 2: a new owner publishes a venue, and a nearby player sees its pin', async ({
  openApp,
  createApi,
  control,
}) => {
  test.slow();
  const email = createUniqueEmail();
  const page = await openApp({ email });
  // The seed has no venue there, so the pin cannot join a cluster.
  await createVenue(page, 'Campinas - SP');

  await getButton(page, /^Fotos/).click();
  await pickPhotos(page, PICTURE_PATH);
  await expect(getButton(page, 'Foto 1, capa')).toBeVisible();
  await pressBack(page);

  await getButton(page, /^Quadras e preços/).click();
  await fillCourtDetails(page);
  await pressContinue(page);
  await expect(getButton(page, 'Abre às: 07:00')).toBeVisible();
  await pressContinue(page);
  await getBasePriceField(page).fill('129,95');
  await getButton(page, 'Adicionar').click();
  await getTextField(page, 'Preço especial').fill('180');
  await expect(page.getByRole('img', { name: /^Domingo: 07:00 – 23:00.*129,95/ })).toBeVisible();
  await saveCourt(page);
  for (let courtNumber = 1; courtNumber < 6; courtNumber += 1) {
    await getButton(page, `Duplicar Areia ${courtNumber}`).click();
    await saveCourt(page);
  }
  await expect(getButton(page, /^Areia 6.*129,95 – R\$\s180/)).toBeVisible();
  await pressBack(page);

  await getButton(page, /^Conta de repasse/).click();
  await submitPayoutAccountForm(page);
  await getButton(page, 'Concluir').click();
  await expect(getButton(page, 'Publicar arena')).toBeDisabled();
  await reportPayoutAccountStatus(control, email, 'verified');
  await getButton(page, 'Publicar arena').click();
  await expect(getButton(page, 'Pausar arena')).toBeVisible();

  const api = await createApi(email);
  const [{ lat, lng }] = (await api.get('/owner/venues')).items;
  const playerPage = await openApp({
    email: createUniqueEmail(),
    location: { lat: lat - 0.01, lng },
  });
  const pinName = new RegExp(`^No mapa: ${NEW_VENUE_NAME}, a partir de R\\$\\s129,95`);
  await expect(getButton(playerPage, pinName)).toBeVisible();
});

test('the first venue is saved where its pin was dragged, and switches to owner mode', async ({
  openApp,
  createApi,
}) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const page = await openApp({ email });
  await startNewVenue(page);
  await getPlaceSuggestion(page).click();
  await openPinStep(page);

  const pin = page.getByRole('img', { name: 'Pino da arena' });
  await pin.dragTo(page.getByTestId('map').last(), { targetPosition: { x: 40, y: 40 } });
  await confirmPin(page);
  await expect(page.getByText('1 de 4')).toBeVisible();
  await pressBack(page);
  await getTab(page, 'Arenas').click();

  await expect(getButton(page, NEW_VENUE_NAME)).toBeVisible();
  const [venue] = (await api.get('/owner/venues')).items;
  const [place] = (await api.get('/places', { query: 'Pinheiros, São Paulo' })).items;
  expect(venue.lat).toBeGreaterThan(place.lat);
  expect(venue.lng).toBeLessThan(place.lng);
});

test('an owner who deletes the only draft can add a venue or return to player mode', async ({
  openApp,
  createApi,
}) => {
  const page = await openOwnerTab(openApp, await createDraftOwner(createApi), 'Arenas');
  await getButton(page, /Praia Pinheiros/).click();
  await getButton(page, 'Excluir rascunho').click();
  await getButton(page, /^Excluir$/).click();

  for (const tabName of ['Arenas', 'Agenda', 'Painel']) {
    await getTab(page, tabName).click();
    await getButton(page, 'Cadastrar arena').click();
    await expect(getTextField(page, 'Nome da arena')).toBeVisible();
    await pressBack(page);
  }
  await getTab(page, 'Perfil').click();
  await getButton(page, /modo jogador/).click();
  await expect(getTab(page, 'Quadras')).toBeVisible();
});

test('a non-image, an oversized image and an eleventh photo are refused, and the others stay', async ({
  openApp,
}) => {
  const page = await openApp({ email: createUniqueEmail() });
  await createVenue(page);
  await getButton(page, /^Fotos/).click();
  await pickPhotos(page, Array(9).fill(PICTURE_PATH));
  await expect(getButton(page, 'Foto 9')).toBeVisible({ timeout: 60_000 });

  await pickPhotos(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(
    page.getByRole('alert').filter({ hasText: 'Não conseguimos abrir esse arquivo' }),
  ).toBeVisible();

  // The device resizes every photo, so the request is enlarged after it leaves the app.
  const enlargeUpload = route => {
    const [, boundary] = route.request().headers()['content-type'].split('boundary=');
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="photo"\r\n\r\n`;
    return route.continue({ postData: `${head}${'x'.repeat(5_000_001)}\r\n--${boundary}--` });
  };
  await page.route(/\/photos$/, enlargeUpload, { times: 1 });
  await pickPhotos(page, PICTURE_PATH);
  await expect(page.getByRole('alert').filter({ hasText: 'A foto passa de 5 MB' })).toBeVisible();

  await pickPhotos(page, PICTURE_PATH);
  await expect(getButton(page, 'Foto 10')).toBeVisible();
  await expect(page.getByText('Uma arena pode ter até 10 fotos')).toBeVisible();
  await expect(getButton(page, 'Galeria')).toBeDisabled();

  await getButton(page, 'Foto 2').click();
  await getButton(page, 'Remover foto').click();
  await getButton(page, /^Remover$/).click();
  await expect(getButton(page, 'Galeria')).toBeEnabled();
});

test('a zero price and overlapping hours are refused, and the form keeps its contents', async ({
  openApp,
}) => {
  const page = await openApp({ email: createUniqueEmail() });
  await createVenue(page);
  await getButton(page, /^Quadras e preços/).click();
  await fillCourtDetails(page);
  await getTab(page, 'Horários').click();
  await getButton(page, /^Intervalo$/).click();
  await pickTime(page, getButton(page, 'Abre às: 14:00'), '11:00');
  await getTab(page, 'Preços').click();

  await getBasePriceField(page).fill('0');
  await saveCourt(page);
  await expect(page.getByText('O valor mínimo é R$ 1,00.')).toBeVisible();

  await getBasePriceField(page).fill('R$ 1.200,00');
  await saveCourt(page);
  await expect(page.getByText(/Segunda-feira: Há horários.* sobrepostos/)).toBeVisible();
  await getButton(page, 'Remover intervalo das 11:00').click();
  await expect(page.getByText(/sobrepostos/)).toBeHidden();

  await getTab(page, /^Quadra$/).click();
  await expect(getTextField(page, 'Nome da quadra')).toHaveValue('Areia 1');
  await getTab(page, 'Preços').click();
  await saveCourt(page);
  await expect(getButton(page, /^Areia 1.*1\.200/)).toBeVisible();
});
