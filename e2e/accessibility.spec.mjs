// Controls are found by role and accessible name only, as a screen reader finds them.
import {
  continueToCheckout,
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getSlot,
  selectRange,
  startPayment,
  test,
} from './support/booking.mjs';
import { createUniqueEmail, expect } from './support/index.mjs';
import { findSmallTouchTargets } from './support/touchTargets.mjs';

test.use({ serverName: 'accessibility' });

test('a player books a court by roles and accessible names alone', async ({
  openApp,
  control,
  court,
  createApi,
}) => {
  const email = createUniqueEmail();
  const page = await openApp({ email });

  await selectRange(page, court);
  await expect(getRadio(page, court.name)).toBeChecked();
  await expect(getSlot(page, '18:00')).toBeChecked();
  await expect(getSlot(page, '18:00')).toHaveAccessibleName(/^18:00, R\$\s150$/);
  await expect(page.getByRole('status')).toContainText(/R\$\s300/);

  await continueToCheckout(page);
  await getRadio(page, 'Sinal de 50%').click();
  await expect(getRadio(page, 'Sinal de 50%')).toBeChecked();
  await expect(getPayButton(page)).toHaveAccessibleName(/R\$\s150,00/);

  const hold = await startPayment(page, await createApi(email));
  await getButton(page, 'Copiar código PIX').click();
  await control.sendPaymentEvent(hold.paymentId, 'paid');

  await expect(getHeading(page, 'Tem quadra!')).toBeVisible();
  await expect(page.getByLabel([...hold.code].join(' '))).toBeVisible();
  await getButton(page, 'Ver minhas reservas').click();
  await expect(getButton(page, hold.code)).toBeVisible();
});

test('at 200% text size, Checkout keeps its Pay button on screen', async ({ openCheckout }) => {
  const { page } = await openCheckout({ deviceState: { fontScale: 2 } });

  await expect(getPayButton(page)).toBeInViewport({ ratio: 1 });
  expect(await findSmallTouchTargets(page)).toEqual([]);
});
