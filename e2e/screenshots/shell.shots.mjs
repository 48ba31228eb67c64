import { getButton } from '../support/booking.mjs';
import { captureInViewport, captureVisible } from '../support/captureStates.mjs';
import { switchToOwnerMode } from '../support/dashboard.mjs';
import {
  capture,
  createUniqueEmail,
  emitPush,
  expect,
  OWNER_EMAIL,
  test,
} from '../support/index.mjs';
import { openProfile } from '../support/profile.mjs';

const DASHBOARD_TAB = /^(Painel|Dashboard)$/;
const PUSH_MESSAGE = {
  title: 'Reserva confirmada',
  body: 'Arena Vila Madalena, ter 12 jan, 18:00.',
  link: 'bookings',
};

/** Captures a toast, which must end above the top edge of `control`. */
async function captureToast(page, control, name) {
  await expect(control).toBeInViewport({ ratio: 0.99 });
  await emitPush(page, PUSH_MESSAGE);
  const toast = page.getByRole('alert').filter({ hasText: PUSH_MESSAGE.title });
  await expect(async () => {
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThan((await control.boundingBox()).y);
  }).toPass();
  await capture(page, name);
}

test('splash', async ({ openApp }) => {
  const page = await openApp({ deviceState: { isLaunchPaused: true } });
  await captureVisible(page, page.getByRole('img', { name: 'Splash' }), 'splash');
});

test('error boundary', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  // A null item makes the list throw while it renders.
  await page.route(/\/notifications(\?|$)/, route => route.fulfill({ json: { items: [null] } }));
  await page.getByRole('tab', { name: /^(Reservas|Bookings)$/ }).click();
  await getButton(page, /^(Notificações|Notifications)/).click();
  const homeButton = getButton(page, /Voltar ao início|Back to home/);
  await captureInViewport(page, homeButton, 'crash');

  await homeButton.click();
  await expect(page.getByRole('tab', { name: /^(Quadras|Courts)$/ })).toBeVisible();
});

test('tab bars with large text on a small phone', async ({ openApp }) => {
  const page = await openApp({
    email: OWNER_EMAIL,
    viewport: { width: 320, height: 640 },
    deviceState: { fontScale: 2 },
  });
  await openProfile(page);
  await captureVisible(page, getButton(page, /modo dono|owner mode/), 'tabs-player-large-text');
  await switchToOwnerMode(page);
  await captureVisible(
    page,
    page.getByRole('tab', { name: DASHBOARD_TAB }),
    'tabs-owner-large-text',
  );
});

test('tab bars and toasts', async ({ openApp }) => {
  const page = await openApp({ email: OWNER_EMAIL });
  const profileTab = page.getByRole('tab', { name: /^(Perfil|Profile)$/ });
  await openProfile(page);
  await captureToast(page, profileTab, 'toast-player-tabs');

  await getButton(page, /Editar perfil|Edit profile/).click();
  await captureToast(page, getButton(page, /^(Salvar|Save)/), 'toast-footer');
  await getButton(page, /^(Voltar|Back)$/).click();

  await getButton(page, /^(Idioma|Language)/).click();
  await captureToast(page, page.getByRole('dialog'), 'toast-sheet');
  await page.keyboard.press('Escape');

  await switchToOwnerMode(page);
  await expect(page.getByRole('tab', { name: DASHBOARD_TAB })).toBeVisible();
  await captureToast(page, profileTab, 'toast-owner-tabs');
});
