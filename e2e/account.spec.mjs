import { createHold, getButton, getHeading, test } from './support/booking.mjs';
import { createUniqueEmail, expect, getSystemSheet, readSignInCode } from './support/index.mjs';
import { openProfile, submitProviderLogin } from './support/profile.mjs';

test('Apple signs a new player in and fills in the name', async ({ openApp }) => {
  const page = await openApp();

  await submitProviderLogin(page, 'Apple', { email: createUniqueEmail(), name: 'Bia Quintana' });

  await expect(page.getByLabel('Nome completo')).toHaveValue('Bia Quintana');
});

test('a wrong nonce is refused, and an unverified address needs its code', async ({
  openApp,
  control,
}) => {
  const email = createUniqueEmail();
  await control.createSession(email);
  const page = await openApp();

  await submitProviderLogin(page, 'Google', { email, fault: 'Wrong nonce' });
  await expect(page.getByText(/Não conseguimos confirmar sua conta/)).toBeVisible();
  await submitProviderLogin(page, 'Google', { email, fault: 'Unverified e-mail' });
  await page.getByLabel('Código de 6 dígitos').fill(await readSignInCode(control, email));

  await openProfile(page);
  await expect(page.getByText('Alex Ribeiro')).toBeVisible();
  await getButton(page, 'Sair').click();
  await getButton(page, 'Sair da conta').click();
  await submitProviderLogin(page, 'Google', { email, fault: 'Unverified e-mail' });
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
});

test('the chosen language survives a restart and reaches the account', async ({
  openApp,
  createApi,
}) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const page = await openApp({ email });
  await openProfile(page);

  await getButton(page, 'Idioma').click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect.poll(async () => (await api.get('/me')).language).toBe('en');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test("an account without a chosen language takes the phone's", async ({ openApp, createApi }) => {
  const email = createUniqueEmail();
  const api = await createApi(email);

  await openApp({ email, language: 'en' });

  await expect.poll(async () => (await api.get('/me')).language).toBe('en');
});

test('a player exports the data, cancels the last booking and deletes the account', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const booking = await createHold(api, court);
  await control.sendPaymentEvent(booking.paymentId, 'paid');
  const page = await openApp({ email });
  await openProfile(page);

  await getButton(page, 'Privacidade e meus dados').click();
  await getButton(page, 'Exportar meus dados').click();
  const shareSheet = getSystemSheet(page, 'Share');
  await expect(shareSheet).toContainText(email);
  await expect(shareSheet).toContainText(booking.code);
  await getButton(shareSheet, 'Send').click();
  await getButton(page, 'Voltar').click();

  await getButton(page, 'Excluir conta').click();
  await expect(getHeading(page, 'Ainda há pendências')).toBeVisible();
  await getButton(page, /^Reserva Arena Vila Madalena/).click();
  await getButton(page, 'Cancelar reserva').click();
  await getButton(page.getByRole('dialog'), 'Cancelar reserva').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Voltar').click();

  await getButton(page, 'Excluir minha conta').click();
  await getButton(page, 'Excluir para sempre').click();
  await expect(page.getByText('Sua conta foi excluída.')).toBeVisible();
  await expect(getButton(page, 'Continuar com e-mail')).toBeVisible();
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
});
