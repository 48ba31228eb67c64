import { getButton, getHeading, getPayButton, getRadio, getTab } from './support/booking.mjs';
import {
  getClassCard,
  getSheetButton,
  openClass,
  openEnrollments,
  openOwnerClasses,
  test,
} from './support/classes.mjs';
import { createUniqueEmail, expect, getSystemSheet, OWNER_EMAIL } from './support/index.mjs';
import { openVenue } from './support/venue.mjs';

const TRIAL_REFUSAL = 'Você já usou a aula experimental desta turma.';

test.use({ serverName: 'classes' });

test('acceptance check 10: a second trial of the same class is refused', async ({
  openApp,
  control,
  classGroup,
}) => {
  const email = createUniqueEmail();
  const [page, secondDevice] = [await openApp({ email }), await openApp({ email })];
  for (const device of [page, secondDevice]) {
    await openClass(device, classGroup.teacher.name);
    await getButton(device, /^Aula experimental grátis$/).click();
  }
  await getSheetButton(page, 'Marcar aula experimental').click();
  await expect(page.getByText('Sua aula experimental está marcada.')).toBeVisible();
  await control.setClock(classGroup.nextSessions[0].end);

  await secondDevice.getByRole('dialog').getByRole('radio').last().click();
  await getSheetButton(secondDevice, 'Marcar aula experimental').click();
  await expect(secondDevice.getByRole('dialog').getByText(TRIAL_REFUSAL)).toBeVisible();

  await page.reload();
  await openClass(page, classGroup.teacher.name);
  await expect(page.getByText(TRIAL_REFUSAL)).toBeVisible();
  await expect(getButton(page, /^Aula experimental grátis$/)).toBeHidden();
});

test('a player enrols from the venue, resumes the payment and cancels with a refund', async ({
  openApp,
  createApi,
  control,
  classGroup,
}) => {
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await openVenue(page);
  await getTab(page, 'Aulas').click();
  await getClassCard(page, classGroup.teacher.name).click();
  await getButton(page, /^Matricular-se/).click();
  await getPayButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();

  await page.reload();
  await openEnrollments(page);
  await getButton(page, /Falta pagar$/).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const { items } = await (await createApi(email)).get('/enrollments');
  await control.sendPaymentEvent(items[0].subscription.payment.id, 'paid');
  await expect(page.getByText('Sua matrícula está confirmada.')).toBeVisible();

  await getButton(page, 'Ver minhas aulas').click();
  await getButton(page, /Matrícula ativa$/).click();
  await getButton(page, 'Cancelar matrícula').click();
  await getSheetButton(page, 'Cancelar matrícula').click();
  await expect(page.getByText(/^Total reembolsadoR\$\s240,00$/)).toBeVisible();
});

test('a player pays the monthly renewal', async ({ openApp, createApi, control, classGroup }) => {
  const email = createUniqueEmail();
  const { id, subscription } = await classGroup.addPaidPlayer(email);
  await control.setClock(subscription.nextChargeAt);
  const page = await openApp({ email });

  await openEnrollments(page);
  await getButton(page, /Renovação pendente$/).click();
  await getButton(page, /^Pagar renovação/).click();
  await getPayButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const enrollment = await (await createApi(email)).get(`/enrollments/${id}`);
  await control.sendPaymentEvent(enrollment.subscription.payment.id, 'paid');

  await expect(page.getByText('Matrícula ativa').filter({ visible: true })).toBeVisible();
});

test('an owner adds a teacher and a class, sees a trial arrive and ends the class', async ({
  openApp,
  court,
}) => {
  const page = await openApp({ email: OWNER_EMAIL });
  await openOwnerClasses(page);
  await getButton(page, 'Nova turma').click();
  await getButton(page, 'Novo professor').click();
  await page.getByLabel('Nome').fill('Bianca Torres');
  await getButton(page, 'Salvar professor').click();
  await getRadio(page, 'Bianca Torres').click();
  await getRadio(page, court.name).click();
  await getButton(page, /^Horário:/).click();
  await getSystemSheet(page, 'Horário').getByLabel('Time').fill('08:00');
  await getButton(page, /^OK$/).click();
  await page.getByLabel('Mensalidade').fill('199,90');
  await getButton(page, 'Salvar turma').click();
  await getClassCard(page, 'Bianca Torres').click();
  await expect(getHeading(page, 'Nenhum aluno ainda')).toBeVisible();

  const playerPage = await openApp({ email: createUniqueEmail() });
  await openClass(playerPage, 'Bianca Torres');
  await getButton(playerPage, /^Aula experimental grátis$/).click();
  await getSheetButton(playerPage, 'Marcar aula experimental').click();
  await expect(getButton(page, /Alex Ribeiro.*Experimental/)).toBeVisible();

  await getButton(page, 'Encerrar turma').click();
  await expect(page.getByText('1 aluno será avisado.')).toBeVisible();
  await getSheetButton(page, 'Encerrar turma').click();
  await expect(page.getByText('Esta turma foi encerrada.')).toBeVisible();
});
