import { getButton, getPayButton, getRadio, getTab } from '../support/booking.mjs';
import {
  captureOffline,
  captureRequestStates,
  captureSheet,
  captureVisible,
  closeSheet,
} from '../support/captureStates.mjs';
import { getClassCard, getSheetButton, openEnrollments, test } from '../support/classes.mjs';
import { capture, createUniqueEmail, expect, OWNER_EMAIL, setOffline } from '../support/index.mjs';
import { pressBack } from '../support/ownerVenue.mjs';
import { openVenue } from '../support/venue.mjs';

const CLASSES = /^(Aulas|Classes)$/;
const ENROLL = /^(Matricular-se|Enrol for)/;
const SEE_CLASS = /Ver turma|See class/;
const SEE_ENROLLMENTS = /minhas aulas|my classes/;
const CANCEL_ENROLLMENT = /Cancelar matrícula|Cancel enrolment/;

test.use({ serverName: 'classes' });

test('search, detail and trial', async ({ openApp }) => {
  test.slow();
  const page = await openApp({ email: createUniqueEmail() });
  await captureRequestStates(page, /\/classes\?/, 'classes', () => getTab(page, CLASSES).click());
  await capture(page, 'classes');
  await captureOffline(page, 'classes-offline');
  await getButton(page, /10 km$/).click();
  await captureSheet(page, 'classes-radius');
  await closeSheet(page);
  await getRadio(page, 'Futsal').click();
  await captureVisible(page, getButton(page, /50 km/), 'classes-empty');
  await setOffline(page, true);
  await getRadio(page, 'Beach Tennis').click();
  await captureVisible(page, page.getByText(/está offline|are offline/), 'classes-offline-unsaved');
  await setOffline(page, false);

  await getClassCard(page, 'Marina Alves.*(Lotada|Full)').click();
  await captureVisible(page, page.getByText(/está lotada|is full/), 'class-detail-full');
  await pressBack(page);
  await captureRequestStates(page, /\/classes\/[\w-]+$/, 'class-detail', () =>
    getClassCard(page, 'Marina Alves.*(experimental|trial)').click(),
  );
  await capture(page, 'class-detail');
  await captureOffline(page, 'class-detail-offline');
  await getButton(page, /^(Aula experimental grátis|Free trial class)$/).click();
  await captureSheet(page, 'class-trial');
  await captureRequestStates(page, /\/enrollments\/[\w-]+$/, 'class-confirmed', () =>
    getSheetButton(page, /^(Marcar|Book)/).click(),
  );
  await capture(page, 'class-trial-confirmed');
  await getButton(page, SEE_ENROLLMENTS).click();
  await getButton(page, /(Aula experimental|Trial class)$/).click();
  await captureVisible(page, getButton(page, SEE_CLASS), 'class-trial-detail');
});

test('venue tab, Checkout and confirmation', async ({ openApp, createApi, control }) => {
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await openVenue(page);
  await getTab(page, CLASSES).click();
  await getClassCard(page, 'Patrícia Lemos').scrollIntoViewIfNeeded();
  await capture(page, 'venue-classes');
  await getClassCard(page, 'Patrícia Lemos').click();
  await getButton(page, ENROLL).click();
  await captureVisible(page, getPayButton(page), 'class-checkout');
  await getPayButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const { items } = await (await createApi(email)).get('/enrollments');
  await control.sendPaymentEvent(items[0].subscription.payment.id, 'paid');
  await captureVisible(page, getButton(page, /calendário|calendar/), 'class-enrollment-confirmed');
});

test('enrolments', async ({ openApp, createApi, control, classGroup }) => {
  test.slow();
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await captureRequestStates(page, /\/enrollments$/, 'enrollments', () => openEnrollments(page));
  await capture(page, 'enrollments-empty');

  // A reload after each change keeps its notification's toast out of the pictures.
  async function reopenList() {
    await page.reload();
    await openEnrollments(page);
  }
  const row = getButton(page, /^Society · /);
  const { subscription } = await classGroup.addPaidPlayer(email);
  await reopenList();
  await captureVisible(page, row, 'enrollments');
  await captureRequestStates(page, /\/enrollments\/[\w-]+$/, 'enrollment-detail', () =>
    row.click(),
  );
  await capture(page, 'enrollment-detail');
  await captureOffline(page, 'enrollment-detail-offline');
  await getButton(page, CANCEL_ENROLLMENT).click();
  await captureSheet(page, 'enrollment-cancel');

  const { start, end } = classGroup.nextSessions[1];
  await (
    await createApi(OWNER_EMAIL)
  ).post(`/courts/${classGroup.courtId}/blocks`, {
    start,
    end,
    reason: 'Troca da rede',
    confirmedSourceIds: [classGroup.id],
  });
  await control.setClock(classGroup.nextSessions[0].end);
  await reopenList();
  await row.click();
  await captureVisible(page, page.getByText(/60[,.]00/), 'enrollment-date-refunded');
  await getButton(page, CANCEL_ENROLLMENT).click();
  await captureSheet(page, 'enrollment-cancel-late');

  await control.setClock(subscription.nextChargeAt);
  await reopenList();
  await row.click();
  await captureVisible(
    page,
    getButton(page, /^(Pagar renovação|Pay renewal)/),
    'enrollment-renewal-due',
  );
  await getButton(page, CANCEL_ENROLLMENT).click();
  await getSheetButton(page, CANCEL_ENROLLMENT).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureVisible(page, getButton(page, SEE_CLASS), 'enrollment-ended');
});
