import { createUniqueEmail, expect, readSignInCode, test } from './support/index.mjs';

const CODE_LIFETIME_SECONDS = 600;

test.use({ serverName: 'signIn' });

const getCodeInput = page => page.getByLabel('Código de 6 dígitos');

async function requestCode(openApp, email) {
  const page = await openApp();
  await page.getByRole('button', { name: 'Continuar com e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect(getCodeInput(page)).toBeVisible();
  return page;
}

async function openFirstProfile(openApp, control) {
  const email = createUniqueEmail();
  const page = await requestCode(openApp, email);
  await getCodeInput(page).fill(await readSignInCode(control, email));
  return page;
}

async function submitProfile(page, cpf) {
  await page.getByLabel('Nome completo').fill('Ana Souza');
  await page.getByLabel('Celular').fill('+55 11 98765-4321');
  await page.getByLabel('CPF').fill(cpf);
  await page.getByRole('button', { name: 'Continuar', exact: true }).click();
}

test('a new player reaches the map and stays signed in', async ({ openApp, control }) => {
  const email = createUniqueEmail();
  const page = await requestCode(openApp, ` ${email.toUpperCase()} `);

  await getCodeInput(page).pressSequentially(await readSignInCode(control, email));
  await submitProfile(page, '52998224725');

  await expect(page.getByText('Arena Vila Madalena')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Arena Vila Madalena')).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ openApp, control }) => {
  const email = createUniqueEmail();
  const page = await requestCode(openApp, email);
  const code = await readSignInCode(control, email);

  await getCodeInput(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Código incorreto. Restam 4 tentativas.')).toBeVisible();
  await getCodeInput(page).fill(code);

  await expect(page.getByRole('heading', { name: 'Complete seu perfil' })).toBeVisible();
});

test('an expired code is refused and a resent one works', async ({ openApp, control }) => {
  const email = createUniqueEmail();
  const page = await requestCode(openApp, email);
  const expiredCode = await readSignInCode(control, email);
  await control.advanceClock(CODE_LIFETIME_SECONDS + 1);

  await getCodeInput(page).fill(expiredCode);
  await expect(page.getByText('Este código expirou. Peça um novo.')).toBeVisible();
  await page.getByRole('button', { name: 'Reenviar código', exact: true }).click();
  await expect(page.getByRole('button', { name: /Reenviar código em/ })).toBeVisible();
  await getCodeInput(page).fill(await readSignInCode(control, email));

  await expect(page.getByRole('heading', { name: 'Complete seu perfil' })).toBeVisible();
});

test('an invalid CPF is refused and the form keeps its values', async ({ openApp, control }) => {
  const page = await openFirstProfile(openApp, control);

  await submitProfile(page, '52998224726');

  await expect(page.getByText('CPF inválido. Confira os números.')).toBeVisible();
  await expect(page.getByLabel('Nome completo')).toHaveValue('Ana Souza');
  await expect(page.getByLabel('Celular')).toHaveValue('(11) 98765-4321');
  await expect(page.getByLabel('CPF')).toHaveValue('529.982.247-26');
});

test('signing out of the first profile returns to Welcome', async ({ openApp, control }) => {
  const page = await openFirstProfile(openApp, control);

  await page.getByRole('button', { name: 'Sair' }).click();

  await expect(page.getByRole('button', { name: 'Continuar com e-mail' })).toBeVisible();
});
