import { expect } from '@playwright/test';

async function fillFields(page, entries) {
  for (const [label, text] of entries) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
}

export function fillPersonalDetails(page) {
  return fillFields(page, [
    [/^(Data de nascimento|Date of birth)$/, '25031985'],
    [/^(Profissão|Occupation)$/, 'Empresário'],
    [/^(Renda mensal|Monthly income)$/, '12.000'],
  ]);
}

export function fillAddress(page) {
  return fillFields(page, [
    [/CEP/, '05435001'],
    [/^(Rua|Street)$/, 'Rua Harmonia'],
    [/^(Número|Number)$/, '820'],
    [/^(Bairro|District)$/, 'Vila Madalena'],
    [/^(Cidade|City)$/, 'São Paulo'],
    [/\(UF\)/, 'sp'],
  ]);
}

export async function fillBankAccount(page) {
  await page.getByRole('radio', { name: 'Itaú' }).click();
  await fillFields(page, [
    [/^(Agência|Branch)$/, '1234'],
    [/^(Conta com dígito|Account with check digit)$/, '567890'],
  ]);
}

/** Presses the button that validates the form's step and, on the last one, sends the form. */
export function submitPayoutStep(page) {
  return page
    .getByRole('button', { name: /^(Continuar|Continue|Enviar para análise|Send for review)$/ })
    .click();
}

/**
 * Completes the open payout account form as an individual, in either language, and waits for the
 * pending status. The PayoutAccount screen stays open.
 */
export async function submitPayoutAccountForm(page) {
  await submitPayoutStep(page);
  for (const fillStep of [fillPersonalDetails, fillAddress, fillBankAccount]) {
    await fillStep(page);
    await submitPayoutStep(page);
  }
  await expect(
    page.getByRole('heading', { name: /Conta em análise|Account under review/ }),
  ).toBeVisible();
}

/** Has the fake partner report `verified`, `rejected` or `identity_check` for the owner's account. */
export async function reportPayoutAccountStatus(control, ownerEmail, status) {
  const accounts = await control.listPayoutAccounts();
  const { id } = accounts.find(account => account.ownerEmail === ownerEmail);
  await control.sendPayoutAccountEvent(id, status);
}
