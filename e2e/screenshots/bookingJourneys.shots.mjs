// Whole journeys of new players, at a venue with long names.
import {
  continueToCheckout,
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getSlot,
  getTab,
  startPayment,
  submitCardPage,
  VENUE_NAME,
} from '../support/booking.mjs';
import { captureInViewport, captureVisible } from '../support/captureStates.mjs';
import { getClassCard, getSheetButton, test } from '../support/classes.mjs';
import { capture, createUniqueEmail, expect, OWNER_EMAIL } from '../support/index.mjs';
import { openPlan, openPlanList, selectWednesdayEvening } from '../support/plans.mjs';
import { openProfile } from '../support/profile.mjs';
import { getDayTile, getNextWeekday, MONDAY, openVenue, TUESDAY } from '../support/venue.mjs';

const LONG_VENUE_NAME = `${VENUE_NAME} Centro Esportivo e Recreativo Professor Albuquerque`;
const BACK = /^(Voltar|Back)$/;

test.use({ serverName: 'journeyShots' });

test.beforeEach(async ({ control }) => {
  await control.setClock((await getNextWeekday(control, MONDAY)).hour(9).format());
});

/** The `court` fixture finds the venue by its name, so the name is restored after each test. */
const longNameTest = test.extend({
  court: async ({ court, createApi }, use) => {
    const ownerApi = await createApi(OWNER_EMAIL);
    const { items: venues } = await ownerApi.get('/owner/venues');
    const venue = venues.find(({ name }) => name === VENUE_NAME);
    const renameVenue = name =>
      ownerApi.put(`/owner/venues/${venue.id}`, { ...venue, name, confirmsPin: true });

    await renameVenue(LONG_VENUE_NAME);
    await use(court);
    await renameVenue(VENUE_NAME);
  },
});

async function confirmSheet(page, label) {
  await getSheetButton(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

longNameTest(
  'an organiser books, then takes a plan',
  async ({ openApp, createApi, control, court }) => {
    const email = createUniqueEmail();
    const api = await createApi(email);
    const page = await openApp({ email });
    const venueCard = getButton(page, new RegExp(`^${VENUE_NAME}`));
    await getButton(page, /^(Filtros|Filters)/).click();
    await getDayTile(page, await getNextWeekday(control, TUESDAY)).click();
    await getRadio(page, '18:00').click();
    await getRadio(page, /^2 (horas|hours)/).click();
    await getButton(page, /^(Ver|Show) \d+/).click();
    await captureInViewport(page, page.getByText(LONG_VENUE_NAME), 'journey-map');

    await getButton(page, /^(Livre|Free): .*18:00/)
      .first()
      .click();
    await expect(getSlot(page, '19:00')).toBeChecked();
    await capture(page, 'journey-venue');
    await continueToCheckout(page);
    await getRadio(page, /50%/).click();
    await capture(page, 'journey-checkout');
    const hold = await startPayment(page, api);
    await capture(page, 'journey-pix');
    await control.sendPaymentEvent(hold.paymentId, 'paid');
    await captureInViewport(
      page,
      getHeading(page, /Tem quadra!|You have a court!/),
      'journey-confirmed',
    );
    await getButton(page, /Chamar a turma|Invite friends/).click();
    await captureInViewport(
      page,
      getButton(page, /Enviar convite|Send invitation/),
      'journey-invitation',
    );
    await getButton(page, BACK).click();
    await getButton(page, /Ver minhas reservas|See my bookings/).click();
    await captureInViewport(page, page.getByText(hold.code), 'journey-bookings');
    await getTab(page, /^(Quadras|Courts)$/).click();
    await expect(venueCard).toBeInViewport({ ratio: 0.5 });

    await openVenue(page);
    await page.getByRole('radio', { name: court.name, exact: true }).click();
    await getButton(page, /Joga toda semana|Play every week/).click();
    await selectWednesdayEvening(page);
    await capture(page, 'journey-plan-setup');
    await continueToCheckout(page);
    await getRadio(page, /Cartão de crédito|Credit card/).click();
    await captureInViewport(
      page,
      page.getByText(/^(Este cartão|This card)/),
      'journey-plan-checkout',
    );
    await getPayButton(page).click();
    await submitCardPage(page, 'aprovado');
    await captureInViewport(
      page,
      getHeading(page, /mensalista!|is yours!/),
      'journey-plan-confirmed',
    );
    await getButton(page, /Ver minhas reservas|See my bookings/).click();
    await openPlanList(page);
    await captureVisible(page, getButton(page, /Plano ativo|Active plan/), 'journey-plans');
    await openPlan(page);
    await getButton(page, /^(Qua|Wed), .*, (Pago|Paid)$/)
      .nth(1)
      .click();
    await getButton(page, /^(Cancelar reserva|Cancel booking)$/).click();
    // At large text this sheet is taller than the screen.
    const keepButton = getButton(page, /Manter reserva|Keep booking/);
    await keepButton.scrollIntoViewIfNeeded();
    await captureInViewport(page, keepButton, 'journey-date-cancellation');
    await confirmSheet(page, /^(Cancelar reserva|Cancel booking)$/);
    await getButton(page, BACK).click();
    await expect(getButton(page, /, (Cancelado|Cancelled)$/)).toBeVisible();
    await capture(page, 'journey-plan');
  },
);

longNameTest(
  'a beginner tries a class, enrols and leaves',
  async ({ openApp, createApi, control, classGroup }) => {
    const email = createUniqueEmail();
    const page = await openApp({ email, permission: 'undetermined' });
    await getButton(page, /Agora não|Not now/).click();
    await getTab(page, /^(Aulas|Classes)$/).click();
    await getButton(page, /^(Até|Within) 10 km$/).click();
    const areaButton = getSheetButton(page, /Mudar de região|Change area/);
    await captureInViewport(page, getSheetButton(page, /^(Fechar|Close)$/), 'journey-class-area');
    await areaButton.click();
    await page.getByRole('textbox').fill('vila madalena');
    await getButton(page, /^Vila Madalena/)
      .first()
      .click();
    const classCard = getClassCard(page, classGroup.teacher.name);
    await classCard.scrollIntoViewIfNeeded();
    await capture(page, 'journey-classes');

    await classCard.click();
    await getButton(page, /^(Aula experimental grátis|Free trial class)$/).click();
    await getSheetButton(page, /^(Marcar|Book)/).click();
    const enrollmentsButton = getButton(page, /minhas aulas|my classes/);
    await captureInViewport(page, enrollmentsButton, 'journey-trial-confirmed');
    await enrollmentsButton.click();
    await getButton(page, /(Aula experimental|Trial class)$/).click();
    await captureInViewport(page, getButton(page, /Ver turma|See class/), 'journey-trial');
    await getButton(page, /Ver turma|See class/).click();
    await captureInViewport(page, getButton(page, /^(Matricular-se|Enrol)/), 'journey-class');
    await getButton(page, /^(Matricular-se|Enrol)/).click();
    await getPayButton(page).click();
    await expect(page.getByRole('timer')).toBeVisible();
    const [hold] = await (await createApi(email)).get('/enrollment-holds');
    await control.sendPaymentEvent(hold.subscription.payment.id, 'paid');
    await enrollmentsButton.click();
    const enrollmentRow = getButton(page, /(Matrícula ativa|Enrolled)$/);
    await captureInViewport(page, enrollmentRow, 'journey-enrollments');
    await getTab(page, /^(Próximas|Upcoming)$/).click();
    await captureVisible(
      page,
      getButton(page, /, (Aula de .*|.* class)$/).first(),
      'journey-upcoming-classes',
    );

    await openProfile(page);
    await getButton(page, /^(Excluir conta|Delete account)$/).click();
    const commitment = getButton(page, /^(Matrícula em aula|Class enrol)/);
    await captureInViewport(page, commitment, 'journey-deletion-refused');
    await commitment.click();
    await getButton(page, /Cancelar matrícula|Cancel enrolment/).click();
    await confirmSheet(page, /Cancelar matrícula|Cancel enrolment/);
    await getButton(page, BACK).click();
    await getButton(page, /Excluir minha conta|Delete my account/).click();
    await getSheetButton(page, /^(Excluir|Delete)/).click();
    await expect(getButton(page, /Continuar com e-mail|Continue with e-?mail/)).toBeVisible();
  },
);
