import { getButton, getHeading } from '../support/booking.mjs';
import {
  capture,
  createUniqueEmail,
  expect,
  OWNER_EMAIL,
  setOffline,
  test,
} from '../support/index.mjs';
import { openProfile } from '../support/profile.mjs';

const DELETE_ROW = /^(Excluir conta|Delete account)$/;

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

test('profile and settings', async ({ openApp }) => {
  const page = await openProfileOf(openApp, createUniqueEmail());
  await capture(page, 'profile');

  await getButton(page, /Editar perfil|Edit profile/).click();
  await expect(getButton(page, /Alterar|Change/)).toBeVisible();
  await capture(page, 'profile-edit');
  await goBack(page);

  await getButton(page, /^(Notificações|Notifications)/).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'profile-notifications');
  await goBack(page);

  await getButton(page, /^(Ajuda|Help)/).click();
  await getButton(page, /Como cancelo|How do I cancel/).click();
  await capture(page, 'profile-help');
  await page.getByRole('textbox', { name: /mensagem|message/ }).fill('Meu PIX não confirmou.');
  await getButton(page, /Enviar mensagem|Send message/).click();
  await expect(getHeading(page, /Mensagem enviada|Message sent/)).toBeVisible();
  await capture(page, 'profile-help-sent');
  await goBack(page);

  await getButton(page, /^(Idioma|Language)/).click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeInViewport();
  await capture(page, 'profile-language');
});

test('privacy and deletion', async ({ openApp }) => {
  const page = await openProfileOf(openApp, createUniqueEmail());
  await getButton(page, /^(Privacidade|Privacy)/).click();
  await expect(getButton(page, /Exportar|Export/)).toBeVisible();
  await capture(page, 'profile-privacy');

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

  const pendingRoutes = [];
  await page.route('**/me/commitments', route => pendingRoutes.push(route));
  await getButton(page, DELETE_ROW).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'profile-delete-loading');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await pendingRoutes[0].fulfill({ status: 503, headers });
  await page.unroute('**/me/commitments');
  const retryButton = getButton(page, /Tentar de novo|Try again|Retry/);
  await expect(retryButton).toBeVisible();
  await capture(page, 'profile-delete-error');

  await retryButton.click();
  await expect(getHeading(page, /pendências|still open/)).toBeVisible();
  await capture(page, 'profile-delete-refused');
});
