// Labels match both languages, for the screenshots.
import { expect } from '@playwright/test';
import { captureVisible } from './captureStates.mjs';
import { setOffline } from './device.mjs';

/** Captures the current screen under the Offline banner, then reconnects. */
export async function captureOffline(page, name) {
  const banner = page.getByRole('alert').filter({ hasText: 'Offline.' });
  await setOffline(page, true);
  await captureVisible(page, banner, `${name}-offline`);
  await setOffline(page, false);
  await expect(banner).toBeHidden();
}

export function openProfile(page) {
  return page.getByRole('tab', { name: /^(Perfil|Profile)$/ }).click();
}

/** From Welcome, signs in on the fake provider's page. `fault` is the label of one of its switches. */
export async function submitProviderLogin(page, providerLabel, { email, name = '', fault }) {
  await page.getByRole('button', { name: providerLabel }).click();
  const loginPage = page.frameLocator('iframe[title="Sign-in page"]');
  await loginPage.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await loginPage.getByRole('textbox', { name: 'Name' }).fill(name);
  if (fault) {
    await loginPage.getByRole('checkbox', { name: fault }).check();
  }
  await loginPage.getByRole('button', { name: 'Continue' }).click();
}
