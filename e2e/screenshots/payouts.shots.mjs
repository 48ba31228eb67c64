import { getButton, getHeading, getRadio } from '../support/booking.mjs';
import { captureOffline, captureRequestStates, captureVisible } from '../support/captureStates.mjs';
import { createDraftOwner, switchToOwnerMode } from '../support/dashboard.mjs';
import { capture, expect, OWNER_EMAIL, setOffline, test } from '../support/index.mjs';
import {
  fillAddress,
  fillBankAccount,
  fillPersonalDetails,
  reportPayoutAccountStatus,
  submitPayoutStep,
} from '../support/payoutAccount.mjs';

const ACCOUNT_URL = /\/owner\/payout-account$/;
const TAB_NAME = /Repasses|Payouts/;

test('form and statuses', async ({ openApp, createApi, control }) => {
  const email = await createDraftOwner(createApi);
  const page = await openApp({ email });
  await captureRequestStates(page, ACCOUNT_URL, 'payouts-account', async () => {
    await switchToOwnerMode(page);
    await page.getByRole('tab', { name: TAB_NAME }).click();
  });
  const setupButton = getButton(page, /Cadastrar conta|Set up account/);
  await expect(setupButton).toBeVisible();
  await capture(page, 'payouts-none');

  await setupButton.click();
  await getRadio(page, /Empresa|Company/).click();
  await capture(page, 'payout-form-company');
  await getRadio(page, /Pessoa física|Individual/).click();
  await submitPayoutStep(page);
  await expect(getHeading(page, /Sobre você|About you/)).toBeVisible();
  await submitPayoutStep(page);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture(page, 'payout-form-errors');

  await fillPersonalDetails(page);
  await submitPayoutStep(page);
  await fillAddress(page);
  await capture(page, 'payout-form-address');

  await submitPayoutStep(page);
  await page.getByRole('tab', { name: /PIX/ }).click();
  await page.getByRole('textbox').fill('52998224725');
  await capture(page, 'payout-form-pix');
  await setOffline(page, true);
  await captureVisible(page, page.getByText('Offline.').last(), 'payout-form-offline');
  await setOffline(page, false);
  await submitPayoutStep(page);
  await fillBankAccount(page);
  await capture(page, 'payout-form-bank-required');

  await submitPayoutStep(page);
  await expect(getHeading(page, /em análise|under review/)).toBeVisible();
  await capture(page, 'payout-account-pending');
  await captureOffline(page, 'payout-account-pending-offline');

  await getButton(page, /Concluir|Done/).click();
  for (const [status, title] of [
    ['identity_check', /sua identidade|your identity/],
    ['rejected', /recusada|rejected/],
  ]) {
    await reportPayoutAccountStatus(control, email, status);
    await expect(getHeading(page, title)).toBeVisible();
    await capture(page, `payouts-${status}`);
  }
});

test('loading, error, history and offline', async ({ openApp }) => {
  const page = await openApp({ email: OWNER_EMAIL });
  await switchToOwnerMode(page);
  let resolveRoute;
  const pendingRoute = new Promise(resolve => (resolveRoute = resolve));
  await page.route(/\/owner\/payouts/, route => resolveRoute(route), { times: 1 });
  await page.getByRole('tab', { name: TAB_NAME }).click();
  await expect(getHeading(page, /Conta aprovada|Account verified/)).toBeVisible();
  await capture(page, 'payouts-loading');

  await (await pendingRoute).fulfill({ status: 503 });
  const retryButton = getButton(page, /Tentar de novo|Try again/);
  await expect(retryButton).toBeVisible();
  await capture(page, 'payouts-error');

  await retryButton.click();
  await expect(page.getByText(/Depositado em|Deposited on/).first()).toBeVisible();
  await capture(page, 'payouts');

  await setOffline(page, true);
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture(page, 'payouts-offline');
});
