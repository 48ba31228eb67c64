import moment from 'moment-timezone';
import { getButton, getTab } from '../support/booking.mjs';
import { captureRequestStates, captureVisible } from '../support/captureStates.mjs';
import { createDraftOwner, openOwnerTab, switchToOwnerMode } from '../support/dashboard.mjs';
import { capture, expect, OWNER_EMAIL, setOffline, test } from '../support/index.mjs';
import { pressBack } from '../support/ownerVenue.mjs';

const DASHBOARD_TAB = /Painel|Dashboard/;
const LISTS = [
  { name: 'balances', label: /A receber na quadra|Due at the court/, url: /\/pending-balances/ },
  { name: 'transactions', label: /Pagamentos|Payments/, url: /\/transactions/ },
];

test.use({ serverName: 'dashboard' });

const getOfflineBanner = page => page.getByRole('alert').getByText('Offline.');

test('figures and lists, with their loading, error and offline states', async ({
  openApp,
  control,
}) => {
  const { now } = await control.getClock();
  await control.setClock(moment.tz(now, 'America/Sao_Paulo').hour(17).minute(42).format());
  const page = await openApp({ email: OWNER_EMAIL });
  await captureRequestStates(page, /\/venues\/.+\/dashboard/, 'dashboard', async () => {
    await switchToOwnerMode(page);
    await getTab(page, DASHBOARD_TAB).click();
    await expect(getButton(page, LISTS[1].label)).toBeAttached();
  });
  await captureVisible(page, page.getByRole('slider'), 'dashboard');
  await setOffline(page, true);
  await captureVisible(page, getOfflineBanner(page), 'dashboard-offline');
  await setOffline(page, false);
  await expect(getOfflineBanner(page)).toBeHidden();
  await getButton(page, LISTS[1].label).scrollIntoViewIfNeeded();
  await capture(page, 'dashboard-today');

  for (const { name, label, url } of LISTS) {
    await captureRequestStates(page, url, `dashboard-${name}`, () =>
      getButton(page, label).click(),
    );
    const description = page.getByText(/Abra uma para|Open one to|O que entrou|What came in/);
    await captureVisible(page, description, `dashboard-${name}`);
    await setOffline(page, true);
    await captureVisible(page, getOfflineBanner(page), `dashboard-${name}-offline`);
    await setOffline(page, false);
    await expect(getOfflineBanner(page)).toBeHidden();
    await pressBack(page);
  }
});

test('draft venue', async ({ openApp, createApi }) => {
  const page = await openOwnerTab(openApp, await createDraftOwner(createApi), DASHBOARD_TAB);
  await captureVisible(page, page.getByRole('slider'), 'dashboard-draft');

  for (const { name, label } of LISTS) {
    await getButton(page, label).click();
    const title = page.getByText(/Nada a receber|Nothing to collect|Nenhum pagamento|No payments/);
    await captureVisible(page, title, `dashboard-${name}-empty`);
    await pressBack(page);
  }
});
