/** @returns {import('../api/generated/schema').components['schemas']['Notification']} */
export function createNotification(overrides) {
  return {
    id: 'notification-1',
    title: 'Reserva confirmada',
    body: 'Arena Vila Madalena, Society 1, 02/03 18:00.',
    link: 'bookings/booking-1',
    isRead: false,
    createdAt: '2027-03-01T12:55:00Z',
    ...overrides,
  };
}
