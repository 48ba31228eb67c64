import { getButton } from '../support/booking.mjs';
import { captureInViewport, captureOffline } from '../support/captureStates.mjs';
import { capture, createUniqueEmail, expect, readSignInCode, test } from '../support/index.mjs';

test('sign-in', async ({ openApp, control }) => {
  const email = createUniqueEmail();
  const page = await openApp();
  const emailButton = getButton(page, /com e-mail|with e-mail/);
  await expect(emailButton).toBeVisible();
  await capture(page, 'welcome');

  await emailButton.click();
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  await emailInput.fill('ana@exemplo');
  await emailInput.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'email-invalid');

  await emailInput.fill(email);
  await expect(page.getByRole('alert')).toBeHidden();
  await capture(page, 'email');
  await captureOffline(page, 'email-offline');

  await getButton(page, /Enviar código|Send code/).click();
  const code = await readSignInCode(control, email);
  const codeInput = page.getByRole('textbox', { name: /6 dígitos|6-digit/ });
  await codeInput.fill('482');
  await capture(page, 'code');
  await captureOffline(page, 'code-offline');

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'code-incorrect');

  await codeInput.fill(code);
  await expect(page.getByLabel('CPF')).toBeVisible();
  await capture(page, 'first-profile');

  await page.getByLabel(/Nome completo|Full name/).fill('Ana Souza');
  await page.getByLabel(/Celular|Mobile number/).fill('11987654321');
  await page.getByLabel('CPF').fill('52998224726');
  await page.getByLabel('CPF').press('Enter');
  await captureInViewport(page, page.getByRole('alert'), 'first-profile-invalid');
  await captureOffline(page, 'first-profile-offline');
});

test('expired session', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await expect(page.getByText('Arena Vila Madalena')).toBeVisible();
  await page.route('**/me', route =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );

  await page.reload();

  await expect(page.getByText(/Sua sessão terminou|Your session has ended/)).toBeVisible();
  await capture(page, 'welcome-session-expired');
});
