import { getButton, getPayButton, getRadio } from '../support/booking.mjs';
import { captureRequestStates } from '../support/captureStates.mjs';
import {
  getClassCard,
  getSheetButton,
  getTab,
  openClass,
  openEnrollments,
  openOwnerClasses,
  test,
} from '../support/classes.mjs';
import { capture, createUniqueEmail, expect, OWNER_EMAIL, setOffline } from '../support/index.mjs';
import { openVenue } from '../support/venue.mjs';

const CLASSES = /^(Aulas|Classes)$/;

test.use({ serverName: 'classes' });

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport({ ratio: 1 });
  await capture(page, name);
}

async function closeSheet(page) {
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

const goBack = page => getButton(page, /^(Voltar|Back)$/).click();

test('search, detail and trial', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await captureRequestStates(page, /\/classes\?/, 'classes', () => getTab(page, CLASSES).click());
  await capture(page, 'classes');
  await getButton(page, /10 km$/).click();
  await captureSheet(page, 'classes-radius');
  await closeSheet(page);
  await getRadio(page, 'Futsal').click();
  await expect(getButton(page, /50 km/)).toBeVisible();
  await capture(page, 'classes-empty');

  await getRadio(page, 'Beach Tennis').click();
  await captureRequestStates(page, /\/classes\/[\w-]+$/, 'class-detail', () =>
    getClassCard(page, 'Marina Alves').first().click(),
  );
  await capture(page, 'class-detail');
  await getButton(page, /^(Aula experimental grátis|Free trial class)$/).click();
  await captureSheet(page, 'class-trial');
  await getSheetButton(page, /^(Marcar|Book)/).click();
  await expect(getButton(page, /minhas aulas|my classes/)).toBeVisible();
  await capture(page, 'class-trial-confirmed');
  await page.reload();
  await openClass(page, 'Caio Rocha');
  await expect(getButton(page, /^(Matricular-se|Enrol)/)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture(page, 'class-detail-offline');
});

test('venue tab and Checkout', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await openVenue(page);
  await getTab(page, CLASSES).click();
  await getClassCard(page, 'Patrícia Lemos').scrollIntoViewIfNeeded();
  await capture(page, 'venue-classes');
  await getClassCard(page, 'Patrícia Lemos').click();
  await getButton(page, /^(Matricular-se|Enrol)/).click();
  await expect(getPayButton(page)).toBeVisible();
  await capture(page, 'class-checkout');
});

test('owner', async ({ openApp }) => {
  const page = await openApp({ email: OWNER_EMAIL });
  await captureRequestStates(page, /\/venues\/[\w-]+\/classes$/, 'owner-classes', () =>
    openOwnerClasses(page),
  );
  await capture(page, 'owner-classes');
  await captureRequestStates(page, /\/roster$/, 'class-roster', () =>
    getClassCard(page, 'Rafael Moura').first().click(),
  );
  await capture(page, 'class-roster');
  await getButton(page, /Encerrar turma|End class/).click();
  await captureSheet(page, 'class-end');
  await closeSheet(page);
  await getButton(page, /Editar turma|Edit class/).click();
  await expect(getRadio(page, 'Rafael Moura')).toBeVisible();
  await capture(page, 'class-editor');
  await getRadio(page, /^(Foto|Photo) 1$/).scrollIntoViewIfNeeded();
  await capture(page, 'class-editor-price');
  await goBack(page);
  await goBack(page);

  await getTab(page, /Professores|Teachers/).click();
  await expect(getButton(page, /Patrícia Lemos/)).toBeVisible();
  await capture(page, 'owner-teachers');
  await getButton(page, /Patrícia Lemos/).click();
  await expect(getButton(page, /Salvar professor|Save teacher/)).toBeVisible();
  await capture(page, 'teacher-editor');
});

test('enrolments', async ({ openApp, control, classGroup }) => {
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await captureRequestStates(page, /\/enrollments$/, 'enrollments', () => openEnrollments(page));
  await capture(page, 'enrollments-empty');

  const { subscription } = await classGroup.addPaidPlayer(email);
  const row = getButton(page, /(Matrícula ativa|Enrolled)$/);
  await expect(row).toBeVisible();
  await capture(page, 'enrollments');
  await row.click();
  await expect(getButton(page, /Ver turma|See class/)).toBeVisible();
  await capture(page, 'enrollment-detail');
  await getButton(page, /Cancelar matrícula|Cancel enrolment/).click();
  await captureSheet(page, 'enrollment-cancel');
  await closeSheet(page);

  await control.setClock(subscription.nextChargeAt);
  await expect(getButton(page, /^(Pagar renovação|Pay renewal)/)).toBeVisible();
  await capture(page, 'enrollment-renewal-due');
});
