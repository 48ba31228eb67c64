import { getButton, getHeading } from './support/booking.mjs';
import { createDraftOwner, openOwnerTab } from './support/dashboard.mjs';
import { expect, getSystemSheet, test } from './support/index.mjs';
import { reportPayoutAccountStatus, submitPayoutAccountForm } from './support/payoutAccount.mjs';

test('a rejected payout account is replaced, checked and verified without a reload', async ({
  openApp,
  createApi,
  control,
}) => {
  const email = await createDraftOwner(createApi);
  const page = await openOwnerTab(openApp, email, 'Repasses');
  await getButton(page, 'Cadastrar conta').click();
  await submitPayoutAccountForm(page);

  await reportPayoutAccountStatus(control, email, 'rejected');
  await getButton(page, 'Enviar novos dados').click();
  await submitPayoutAccountForm(page);
  await getButton(page, 'Voltar').click();

  await reportPayoutAccountStatus(control, email, 'identity_check');
  await getButton(page, 'Fazer verificação').click();
  await expect(getSystemSheet(page, 'Open link')).toContainText('/kyc/');
  await getButton(getSystemSheet(page, 'Open link'), 'Close').click();

  await reportPayoutAccountStatus(control, email, 'verified');
  await expect(getHeading(page, 'Conta aprovada')).toBeVisible();
});
