// Labels match both languages, for the screenshots.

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
