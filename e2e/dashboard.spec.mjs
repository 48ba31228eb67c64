import { getButton, test } from './support/booking.mjs';
import { openOwnerTab } from './support/dashboard.mjs';
import { createUniqueEmail, expect, OWNER_EMAIL } from './support/index.mjs';

test.use({ serverName: 'dashboard' });

const readCents = async locator => {
  const [, reais, cents = '00'] = (await locator.innerText()).match(/R\$\s([\d.]+)(?:,(\d\d))?/);
  return Number(reais.replaceAll('.', '') + cents);
};

test('a deposit and its refund change the open dashboard and its lists', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  await control.setClock(new Date(Date.parse(court.start) - 60 * 60 * 1000).toISOString());
  const [playerApi, ownerApi] = await Promise.all(
    [createUniqueEmail(), OWNER_EMAIL].map(createApi),
  );
  const page = await openOwnerTab(openApp, OWNER_EMAIL, 'Painel');
  const revenue = page.getByText(/^Receita de/).locator('..');
  const balances = getButton(page, /A receber na quadra/);
  const [revenueCents, balanceCents] = [await readCents(revenue), await readCents(balances)];

  const booking = await playerApi.post('/bookings', {
    courtId: court.id,
    start: court.start,
    end: court.end,
    payMode: 'deposit',
    method: 'pix',
    expectedTotalCents: 30000,
  });
  await control.sendPaymentEvent(booking.paymentId, 'paid');
  await expect.poll(() => readCents(revenue)).toBe(revenueCents + 15000);
  await expect.poll(() => readCents(balances)).toBe(balanceCents + 15000);
  await getButton(page, /Ver o dia todo/).click();
  await expect(getButton(page, court.name)).toContainText(/Falta R\$\s150/);

  await ownerApi.post(`/bookings/${booking.id}/owner-cancellation`, { reason: 'Chuva' });
  await expect.poll(() => readCents(revenue)).toBe(revenueCents);
  await expect.poll(() => readCents(balances)).toBe(balanceCents);

  await getButton(page, 'Pagamentos').click();
  await expect(getButton(page, court.name)).toHaveText([/− R\$\s150,00/, /\+ R\$\s150,00/]);
  await getButton(page, court.name).first().click();
  await expect(page.getByText(booking.code).first()).toBeVisible();
});
