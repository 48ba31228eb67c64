import { screen, waitFor } from '@testing-library/react-native';

import { createClassGroup, createEnrollment, createTrial } from '../../../testing/classFixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { EnrollmentDetailScreen } from './EnrollmentDetailScreen';

async function renderDetail(enrollment) {
  mockRoute('GET /enrollments/:id', enrollment);
  const view = await renderScreen(EnrollmentDetailScreen, {
    params: { enrollmentId: enrollment.id },
    routeNames: ['Checkout'],
  });
  await screen.findByText('Marina Alves');
  return view;
}

const pressCancel = user =>
  user.press(screen.getAllByRole('button', { name: 'Cancelar matrícula' }).at(-1));

test('a due renewal states its deadline and opens Checkout', async () => {
  const { user, getCurrentRoute } = await renderDetail(
    createEnrollment({ subscription: { graceEndsAt: '2027-04-04T09:00:00-03:00' } }),
  );
  expect(screen.getByText(/^Pague a renovação até dom, 4 abr, 09:00/)).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: /^Pagar renovação/ }));

  expect(getCurrentRoute().params).toEqual({
    purchaseKind: 'renewal',
    subscriptionId: 'enrollment-1',
    expectedTotalCents: 24000,
  });
});

test('cancelling shows a changed refund before it is confirmed again', async () => {
  const requests = mockRoute('POST /enrollments/:id/cancel', ({ body }) =>
    body.expectedRefundCents === 0
      ? createEnrollment()
      : createProblemResponse(409, 'refund_changed', { refundCents: 0 }),
  );
  const { user } = await renderDetail(createEnrollment({ cancellationRefundCents: 24000 }));
  await pressCancel(user);
  await screen.findByText(/você recebe R\$\s240,00 de volta/);

  await pressCancel(user);
  await screen.findByText(/nem reembolso. A vaga continua sua até qua, 31 mar/);
  await pressCancel(user);

  await waitFor(() =>
    expect(requests.map(({ body }) => body.expectedRefundCents)).toEqual([24000, 0]),
  );
});

test('an enrolment that the venue ended shows its refund and cannot be cancelled', async () => {
  await renderDetail(
    createEnrollment({
      status: 'cancelled',
      nextSessions: [],
      refundedCents: 14400,
      subscription: { status: 'ended', endCause: 'owner' },
    }),
  );

  expect(screen.getByText(/^A arena encerrou esta turma/)).toBeOnTheScreen();
  expect(screen.getByText(/^R\$\s144,00$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Cancelar/ })).toBeNull();
});

test('a used trial shows its date and cannot be cancelled', async () => {
  await renderDetail(createTrial({ status: 'used', nextSessions: [] }));

  expect(screen.getByText('Qua, 10 mar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Cancelar/ })).toBeNull();
});

test("adds a trial to the calendar with the venue's address", async () => {
  const { user, services } = await renderDetail(createTrial());

  await user.press(screen.getByRole('button', { name: 'Adicionar ao calendário' }));

  expect(services.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Aula de Society · Arena Vila Madalena',
    location: 'Rua Harmonia, 820, São Paulo',
    notes: 'Society 1 · Prof. Marina Alves',
    start: '2027-03-10T19:00:00-03:00',
    end: '2027-03-10T20:00:00-03:00',
  });
});

test('an unpaid seat is not offered to the calendar', async () => {
  await renderDetail(createEnrollment({ status: 'held' }));

  expect(screen.queryByRole('button', { name: 'Adicionar ao calendário' })).toBeNull();
});

test.each([
  [false, /Você pode marcar outro dia/],
  [true, 'Esta turma foi encerrada.'],
])(
  'a trial that the venue cancelled explains it when isEnded is %s',
  async (isEnded, expectedText) => {
    const classGroup = createClassGroup({ isEnded });
    await renderDetail(createTrial({ status: 'cancelled', trialEndCause: 'owner', classGroup }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a pending refund is announced', async () => {
  await renderDetail(createEnrollment({ refundedCents: 4800, isRefundPending: true }));

  expect(screen.getByText(/^Seu reembolso está a caminho/)).toBeOnTheScreen();
});

test('a cancelling enrolment can resume its renewals', async () => {
  const requests = mockRoute('POST /subscriptions/:id/resume', {});
  const { user } = await renderDetail(createEnrollment({ status: 'cancelling' }));

  await user.press(screen.getByRole('button', { name: 'Voltar a renovar' }));

  await waitFor(() => expect(requests[0].params).toEqual({ id: 'enrollment-1' }));
});
