import { getButton, getHeading, getRadio, getTab } from '../support/booking.mjs';
import {
  captureOffline,
  captureRequestStates,
  captureSheet,
  captureVisible,
  closeSheet,
} from '../support/captureStates.mjs';
import { getClassCard, getSheetButton, openOwnerClasses } from '../support/classes.mjs';
import { capture, createUniqueEmail, OWNER_EMAIL } from '../support/index.mjs';
import { pressBack } from '../support/ownerVenue.mjs';
import { COURT_INPUT, test } from '../support/scheduleOwner.mjs';

const VENUE_NAME = 'Complexo Esportivo Desembargador Francisco de Albuquerque Cavalcanti';
const COURT_NAME = 'Quadra coberta de grama sintética com arquibancada';
const TEACHER_NAME = 'Antônio Carlos Nepomuceno de Figueiredo Sampaio';
const PLAYER_NAME = 'Maria Aparecida Gonçalves de Albuquerque Vasconcelos';
const TEACHERS = /Professores|Teachers/;
const NEW_CLASS = /Nova turma|New class/;
const SAVE_CLASS = /Salvar turma|Save class/;
const END_CLASS = /Encerrar turma|End class/;

test.use({ serverName: 'owner-classes' });

test('classes, roster and teachers', async ({ openApp }) => {
  test.slow();
  const page = await openApp({ email: OWNER_EMAIL });
  await captureRequestStates(page, /\/venues\/[\w-]+\/classes$/, 'owner-classes', () =>
    openOwnerClasses(page),
  );
  await capture(page, 'owner-classes');
  await captureOffline(page, 'owner-classes-offline');
  await captureRequestStates(page, /\/roster$/, 'class-roster', () =>
    getClassCard(page, 'Rafael Moura').first().click(),
  );
  await capture(page, 'class-roster');
  await captureOffline(page, 'class-roster-offline');
  await getButton(page, /Desde|Since/)
    .first()
    .click();
  await captureSheet(page, 'class-roster-contact');
  await closeSheet(page);
  await getButton(page, END_CLASS).click();
  await captureSheet(page, 'class-end');
  await closeSheet(page);
  await captureRequestStates(page, /\/teachers$/, 'class-editor', () =>
    getButton(page, /Editar turma|Edit class/).click(),
  );
  await captureVisible(page, getRadio(page, 'Rafael Moura'), 'class-editor');
  await getRadio(page, /^(Foto|Photo) 1$/).scrollIntoViewIfNeeded();
  await capture(page, 'class-editor-price');
  await captureOffline(page, 'class-editor-offline');
  await pressBack(page);
  await pressBack(page);

  await getTab(page, TEACHERS).click();
  await captureVisible(page, getButton(page, /Patrícia Lemos/), 'owner-teachers');
  await getButton(page, /Patrícia Lemos/).click();
  await captureVisible(page, getButton(page, /Salvar professor|Save teacher/), 'teacher-editor');
  await captureOffline(page, 'teacher-editor-offline');
  await getButton(page, /Excluir professor|Delete teacher/).click();
  await captureSheet(page, 'teacher-delete');
});

test('a first class, with long names', async ({ openApp, createApi, court }) => {
  test.slow();
  const ownerApi = await createApi(court.ownerEmail);
  const [venue] = (await ownerApi.get('/owner/venues')).items;
  await ownerApi.put(`/owner/venues/${venue.id}`, {
    ...venue,
    name: VENUE_NAME,
    confirmsPin: true,
  });
  await ownerApi.put(`/courts/${court.id}`, { ...COURT_INPUT, name: COURT_NAME });
  const page = await openApp({ email: court.ownerEmail });
  await openOwnerClasses(page);
  await captureVisible(page, getHeading(page, /Nenhuma turma|No classes/), 'owner-classes-empty');
  await captureRequestStates(page, /\/teachers$/, 'owner-teachers', () =>
    getTab(page, TEACHERS).click(),
  );
  await capture(page, 'owner-teachers-empty');
  await getTab(page, /Turmas|Classes/).click();

  await getButton(page, NEW_CLASS).click();
  await getButton(page, SAVE_CLASS).click();
  await captureVisible(
    page,
    page.getByText(/^(Confira os campos|Check the marked)/),
    'class-editor-invalid',
  );
  await getButton(page, /Novo professor|New teacher/).click();
  await page.getByLabel(/^(Nome|Name)$/).fill(TEACHER_NAME);
  await getButton(page, /Salvar professor|Save teacher/).click();
  await page.getByLabel(/Mensalidade|Monthly price/).fill('1.299,90');
  await getButton(page, SAVE_CLASS).click();
  await page.getByText(/Turma salva|Class saved/).waitFor();
  await page.getByText(/Turma salva|Class saved/).waitFor({ state: 'hidden' });
  await getButton(page, NEW_CLASS).click();
  await page.getByLabel(/Mensalidade|Monthly price/).fill('200');
  await getButton(page, SAVE_CLASS).click();
  await captureSheet(page, 'class-editor-conflict');
  await page.getByRole('dialog').getByRole('button').first().click();
  await captureVisible(page, getHeading(page, /Nenhum aluno|No players/), 'class-roster-empty');

  const playerEmail = createUniqueEmail();
  const playerApi = await createApi(playerEmail);
  const { phone, cpf } = await playerApi.get('/me');
  await playerApi.put('/me/profile', { name: PLAYER_NAME, phone, cpf });
  const [{ id: classId }] = await playerApi.get(`/venues/${venue.id}/classes`);
  const { nextSessions } = await playerApi.get(`/classes/${classId}`);
  await playerApi.post(`/classes/${classId}/trials`, { date: nextSessions[0].date });
  const payerApi = await createApi(createUniqueEmail());
  await payerApi.post('/enrollments', { classId, method: 'pix', expectedTotalCents: 129990 });

  const playerPage = await openApp({ email: playerEmail, location: court.location });
  await getTab(playerPage, /^(Aulas|Classes)$/).click();
  await getRadio(playerPage, 'Society').click();
  await captureVisible(playerPage, getClassCard(playerPage, TEACHER_NAME), 'classes-long');
  await getClassCard(playerPage, TEACHER_NAME).click();
  const trialButton = getButton(playerPage, /^(Sua aula experimental|Your trial)/);
  await captureVisible(playerPage, trialButton, 'class-detail-long');
  await trialButton.click();
  await captureVisible(
    playerPage,
    getButton(playerPage, /Ver turma|See class/),
    'class-trial-long',
  );

  await captureVisible(page, getButton(page, new RegExp(PLAYER_NAME)), 'class-roster-long');
  await getButton(page, END_CLASS).click();
  await getSheetButton(page, END_CLASS).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureVisible(page, page.getByText(/foi encerrada|has ended/), 'class-roster-ended');
});
