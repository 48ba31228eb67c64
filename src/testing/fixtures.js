/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */

/** @returns {Schemas['User']} */
export function createUser(overrides) {
  return {
    id: 'user-1',
    email: 'ana@example.com',
    name: 'Ana Souza',
    phone: '11987654321',
    cpf: '52998224725',
    roles: ['player'],
    language: 'pt',
    isProfileComplete: true,
    createdAt: '2027-01-04T09:00:00-03:00',
    ...overrides,
  };
}
