import { screen, waitFor } from '@testing-library/react-native';

import { mockRoute } from '../../../../testing/mockApi';
import { createListing } from '../../../../testing/ownerVenueFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { VenueChecklistScreen } from './VenueChecklistScreen';

const getButton = name => screen.getByRole('button', { name });

async function renderChecklist(listing) {
  mockRoute('GET /owner/venues/:id', listing);
  const rendered = await renderScreen(VenueChecklistScreen, {
    params: { venueId: 'venue-1' },
    routeNames: ['CourtEditor'],
  });
  await screen.findByText('Arena Vila Madalena');
  return rendered;
}

test('publishing waits for the payout account under review', async () => {
  await renderChecklist(
    createListing({ payoutStatus: 'pending', missingRequirements: ['payout_account'] }),
  );

  expect(screen.getByText('3 de 4')).toBeOnTheScreen();
  expect(screen.getByText('Avisamos assim que a conta for aprovada.')).toBeOnTheScreen();
  expect(getButton('Publicar arena')).toBeDisabled();
});

test('the courts step of a venue without courts opens the court editor', async () => {
  const { user, getCurrentRoute } = await renderChecklist(
    createListing({ venue: { courts: [] }, missingRequirements: ['court'] }),
  );

  await user.press(getButton(/Quadras e preços/));

  expect(getCurrentRoute()).toMatchObject({ name: 'CourtEditor', params: { venueId: 'venue-1' } });
});

test('publishing is disabled offline', async () => {
  const { goOffline } = await renderChecklist(createListing());

  await goOffline();

  expect(getButton('Publicar arena')).toBeDisabled();
});

test('pausing states its consequence, and then offers to resume', async () => {
  const pausedListing = createListing({ venue: { status: 'paused' } });
  const { user } = await renderChecklist(createListing({ venue: { status: 'live' } }));
  mockRoute('POST /owner/venues/:id/pause', pausedListing);
  mockRoute('GET /owner/venues/:id', pausedListing);

  await user.press(getButton('Pausar arena'));
  expect(screen.getByText(/O que já está marcado continua valendo/)).toBeOnTheScreen();
  await user.press(getButton('Pausar'));

  expect(await screen.findByRole('button', { name: 'Reativar arena' })).toBeEnabled();
});

test('deleting a draft asks first, and then leaves the checklist', async () => {
  const requests = mockRoute('DELETE /owner/venues/:id', {});
  const { user, getCurrentRoute } = await renderChecklist(
    createListing({ venue: { status: 'draft' } }),
  );

  await user.press(getButton('Excluir rascunho'));
  expect(requests).toEqual([]);
  await user.press(getButton('Excluir'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests).toHaveLength(1);
});

test('a venue that was published offers no deletion', async () => {
  await renderChecklist(createListing({ venue: { status: 'paused' } }));

  expect(screen.queryByRole('button', { name: 'Excluir rascunho' })).not.toBeOnTheScreen();
});
