import { createPaidBooking, getButton, getHeading, test } from '../support/booking.mjs';
import {
  captureInViewport,
  captureOffline,
  captureRequestStates,
  captureVisible,
} from '../support/captureStates.mjs';
import { capture, createUniqueEmail, expect, OWNER_EMAIL, setOffline } from '../support/index.mjs';
import { openProfile } from '../support/profile.mjs';

const DELETE_ROW = /^(Excluir conta|Delete account)$/;

const LONG_NAME = 'Maria Aparecida de Albuquerque Vasconcelos Figueiredo';

const goBack = page => getButton(page, /^(Voltar|Back)$/).click();

async function openProfileOf(openApp, email) {
  const page = await openApp({ email });
  await openProfile(page);
  await expect(getButton(page, /Ativadas|On$/)).toBeVisible();
  return page;
}

test('social sign-in and terms', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Google').click();
  const loginPage = page.frameLocator('iframe[title="Sign-in page"]');
  await expect(getHeading(loginPage, 'Sign in with Google')).toBeVisible();
  await capture(page, 'provider-login');

  await getButton(loginPage, 'Decline').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'welcome-cancelled');

  await page.getByRole('link', { name: /Termos|Terms/ }).click();
  await expect(getHeading(page, /^(Sua conta|Your account)$/)).toBeVisible();
  await capture(page, 'terms');
});

test('profile and settings', async ({ openApp, createApi, language }) => {
  const email = createUniqueEmail();
  if (language === 'en') {
    const api = await createApi(email);
    await api.put('/me/profile', { name: LONG_NAME, phone: '11987654321', cpf: '52998224725' });
  }
  const page = await openProfileOf(openApp, email);
  await capture(page, 'profile');
  await captureOffline(page, 'profile-offline');

  await getButton(page, /Editar perfil|Edit profile/).click();
  await expect(getButton(page, /Alterar|Change/)).toBeVisible();
  await capture(page, 'profile-edit');
  await getButton(page, /Alterar|Change/).click();
  await page.getByLabel('CPF').fill('52998224726');
  await page.getByLabel('CPF').press('Enter');
  await captureInViewport(page, page.getByRole('alert'), 'profile-edit-invalid');
  await captureOffline(page, 'profile-edit-offline');
  await goBack(page);
  await getButton(page, /Descartar|Discard/).click();

  await getButton(page, /^(Notificações|Notifications)/).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'profile-notifications');
  await goBack(page);

  await getButton(page, /^(Ajuda|Help)/).click();
  await getButton(page, /Como cancelo|How do I cancel/).click();
  await capture(page, 'profile-help');
  await captureOffline(page, 'profile-help-offline');
  await page.getByRole('textbox', { name: /mensagem|message/ }).fill('Meu PIX não confirmou.');
  await getButton(page, /Enviar mensagem|Send message/).click();
  await expect(getHeading(page, /Mensagem enviada|Message sent/)).toBeVisible();
  await capture(page, 'profile-help-sent');
  await goBack(page);

  await getButton(page, /^(Idioma|Language)/).click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
  await capture(page, 'profile-language');
});

test('notification settings', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await captureRequestStates(
    page,
    /notification-preferences$/,
    'profile-notifications',
    async () => {
      await openProfile(page);
      await getButton(page, /^(Notificações|Notifications)/).click();
    },
  );
  await captureOffline(page, 'profile-notifications-offline');
});

test('notifications offline', async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  await createPaidBooking(await createApi(email), control, court);
  const page = await openApp({ email, path: '/notifications' });
  await expect(getButton(page, /^(Não lida|Unread)/)).toBeVisible();
  await captureOffline(page, 'notifications-offline');

  await setOffline(page, true);
  await page.reload();
  await captureVisible(page, getHeading(page, /offline/), 'notifications-offline-unsaved');
});

test('privacy and deletion', async ({ openApp }) => {
  const page = await openProfileOf(openApp, createUniqueEmail());
  await getButton(page, /^(Privacidade|Privacy)/).click();
  await expect(getButton(page, /Exportar|Export/)).toBeVisible();
  await capture(page, 'profile-privacy');
  await captureOffline(page, 'profile-privacy-offline');

  await setOffline(page, true);
  await getButton(page, /Política de Privacidade|Privacy Notice/).click();
  await expect(getHeading(page, /Em resumo|In short/)).toBeVisible();
  await capture(page, 'privacy-notice-offline');
  await goBack(page);
  await goBack(page);

  await getButton(page, DELETE_ROW).click();
  await expect(getHeading(page, /offline/)).toBeVisible();
  await capture(page, 'profile-delete-offline');

  await setOffline(page, false);
  const deleteButton = getButton(page, /Excluir minha conta|Delete my account/);
  await expect(deleteButton).toBeEnabled();
  await capture(page, 'profile-delete');

  await deleteButton.click();
  await expect(getButton(page, /Manter minha conta|Keep my account/)).toBeInViewport();
  await capture(page, 'profile-delete-confirm');
});

test("an owner's profile and refused deletion", async ({ openApp }) => {
  const page = await openProfileOf(openApp, OWNER_EMAIL);
  await getButton(page, /modo dono|owner mode/).click();
  await openProfile(page);
  await expect(getButton(page, /modo jogador|player mode/)).toBeVisible();
  await capture(page, 'profile-owner');

  await captureRequestStates(page, '**/me/commitments', 'profile-delete', () =>
    getButton(page, DELETE_ROW).click(),
  );
  await expect(getHeading(page, /pendências|still open/)).toBeVisible();
  await capture(page, 'profile-delete-refused');
});
