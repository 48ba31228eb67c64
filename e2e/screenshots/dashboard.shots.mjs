import { getButton } from '../support/booking.mjs';
import { createDraftOwner, switchToOwnerMode } from '../support/dashboard.mjs';
import { capture, expect, OWNER_EMAIL, setOffline, test } from '../support/index.mjs';

async function captureLists(page, suffix, expectedText) {
  for (const [name, buttonName] of [
    ['balances', /A receber na quadra|Due at the court/],
    ['transactions', /Pagamentos|Payments/],
  ]) {
    await getButton(page, buttonName).click();
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await capture(page, `dashboard-${name}${suffix}`);
    await getButton(page, /Voltar|Back/).click();
  }
}

test('loading, error, figures, lists and offline', async ({ openApp }) => {
  const page = await openApp({ email: OWNER_EMAIL });
  let resolveRoute;
  const pendingRoute = new Promise(resolve => (resolveRoute = resolve));
  await page.route(/\/venues\/.+\/dashboard/, route => resolveRoute(route), { times: 1 });
  await switchToOwnerMode(page);
  await page.getByRole('tab', { name: /Painel|Dashboard/ }).click();
  await expect(getButton(page, /Pagamentos|Payments/)).toBeAttached();
  await capture(page, 'dashboard-loading');

  await (await pendingRoute).fulfill({ status: 503 });
  const retryButton = getButton(page, /Tentar de novo|Try again/);
  await expect(retryButton).toBeVisible();
  await capture(page, 'dashboard-error');

  await retryButton.click();
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'dashboard');

  await captureLists(page, '', /Abra uma para|Open one to|O que entrou|What came in/);
  await setOffline(page, true);
  await expect(page.getByText('Offline.').first()).toBeVisible();
  await capture(page, 'dashboard-offline');
});

test('draft venue', async ({ openApp, createApi }) => {
  const page = await openApp({ email: await createDraftOwner(createApi) });
  await switchToOwnerMode(page);
  await page.getByRole('tab', { name: /Painel|Dashboard/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'dashboard-draft');
  await captureLists(
    page,
    '-empty',
    /Nada a receber|Nothing to collect|Nenhum pagamento|No payments/,
  );
});
