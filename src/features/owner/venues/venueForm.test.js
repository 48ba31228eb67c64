import { extractStreet } from './venueForm';

test.each([
  ['Rua Harmonia, 820', 'Rua Harmonia, 820'],
  ['Rua Harmonia, 820, São Paulo', 'Rua Harmonia, 820'],
  ['Rua Harmonia, 820 - Vila Madalena, SAO PAULO - sp', 'Rua Harmonia, 820'],
  ['Rua Harmonia, 820, fundos, São Paulo/SP', 'Rua Harmonia, 820, fundos'],
  ['R. Harmonia, 820 - Vila Madalena, São Paulo - SP, 05435-001, Brasil', 'R. Harmonia, 820'],
  ['Rua Harmonia, 820, CEP 05435001', 'Rua Harmonia, 820'],
  ['Avenida São Paulo', 'Avenida São Paulo'],
])('the street of "%s" is "%s"', (address, expectedStreet) => {
  const place = { district: 'Vila Madalena', city: 'São Paulo', state: 'SP' };

  expect(extractStreet(address, place)).toBe(expectedStreet);
});
