import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../../testing/fixtures';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { PayoutAccountScreen } from './PayoutAccountScreen';

const PERSONAL_DETAILS = {
  'Data de nascimento': '25031985',
  Profissão: 'Empresária',
  'Renda mensal': 'R$ 12.000,00',
};
const ADDRESS = {
  CEP: '05435001',
  Rua: 'Rua Harmonia',
  Número: '820',
  Bairro: 'Vila Madalena',
  Cidade: 'São Paulo',
  'Estado (UF)': 'sp',
};
const BANK_ACCOUNT = { 'Código do banco': '1', Agência: '1234-5', 'Conta com dígito': '56789x' };
const PENDING_ACCOUNT = { id: 'account-1', status: 'pending' };

async function renderForm(responses = []) {
  let account = { status: 'none' };
  mockRoute('GET /me', createUser());
  mockRoute('GET /owner/payout-account', () => account);
  const requests = mockRoute('POST /owner/payout-account', () => {
    if (responses.length > 0) {
      return responses.shift();
    }
    account = PENDING_ACCOUNT;
    return account;
  });
  const { user } = await renderScreen(PayoutAccountScreen);
  await screen.findByText('Quem vai receber?');

  async function submitStep(textsByLabel = {}) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
    }
    await user.press(screen.getByRole('button', { name: /Continuar|Enviar para análise/ }));
  }

  async function advanceToDestination() {
    await submitStep();
    await submitStep(PERSONAL_DETAILS);
    await submitStep(ADDRESS);
  }

  return { user, requests, submitStep, advanceToDestination };
}

test('sends an individual with the profile details, then shows the review', async () => {
  const { requests, submitStep, advanceToDestination } = await renderForm();

  await advanceToDestination();
  await submitStep(BANK_ACCOUNT);

  expect(await screen.findByText('Conta em análise')).toBeOnTheScreen();
  expect(requests[0].body).toMatchObject({
    individual: {
      name: 'Ana Souza',
      cpf: '52998224725',
      birthDate: '1985-03-25',
      monthlyIncomeCents: 1200000,
      address: { state: 'SP' },
    },
    bankAccount: {
      bankCode: '001',
      branchNumber: '1234',
      branchCheckDigit: '5',
      accountNumber: '56789',
      accountCheckDigit: 'X',
    },
  });
});

test("sends a company with its representative at the company's address", async () => {
  const { user, requests, submitStep } = await renderForm();

  await user.press(screen.getByRole('radio', { name: /Empresa/ }));
  await submitStep({
    'Razão social': 'Praia Ltda',
    'Nome fantasia': 'Praia',
    CNPJ: '12abc34501de35',
    'Faturamento anual': '600.000',
  });
  await submitStep(ADDRESS);
  await submitStep(PERSONAL_DETAILS);
  await user.press(await screen.findByRole('switch'));
  await submitStep();
  await submitStep(BANK_ACCOUNT);

  await screen.findByText('Conta em análise');
  expect(requests[0].body.corporation).toMatchObject({
    cnpj: '12.ABC.345/01DE-35',
    annualRevenueCents: 60000000,
    representative: { name: 'Ana Souza', address: { street: 'Rua Harmonia' } },
  });
});

test.each([
  ['31021985', 'Informe uma data válida.'],
  ['02032009', 'É preciso ter 18 anos ou mais.'],
])('stays on the step for the birth date %s', async (birthDate, expectedMessage) => {
  const { submitStep } = await renderForm();

  await submitStep();
  await submitStep({ ...PERSONAL_DETAILS, 'Data de nascimento': birthDate });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('returns to the step of a field that the partner refused, with its text', async () => {
  const { submitStep, advanceToDestination } = await renderForm([
    createProblemResponse(400, 'payout_details_refused', {
      fields: ['bankAccount.branchNumber', 'individual.address.postalCode'],
    }),
  ]);

  await advanceToDestination();
  await submitStep(BANK_ACCOUNT);

  expect(await screen.findByLabelText('CEP')).toHaveDisplayValue('05435-001');
  expect(screen.getByText('Este dado não foi aceito. Confira.')).toBeOnTheScreen();
  await submitStep();
  expect(await screen.findByLabelText('Agência')).toHaveDisplayValue('1234-5');
  expect(screen.getByText('Este dado não foi aceito. Confira.')).toBeOnTheScreen();
});

test('opens the bank fields when a PIX key alone is refused, and keeps the key', async () => {
  const { user, requests, submitStep, advanceToDestination } = await renderForm([
    createProblemResponse(400, 'bank_account_required', { fields: ['bankAccount'] }),
  ]);
  await advanceToDestination();
  await user.press(await screen.findByRole('tab', { name: 'Chave PIX' }));
  await user.press(screen.getByRole('radio', { name: 'Celular' }));

  await submitStep({ Chave: '+55 11 98765-4321' });
  expect(await screen.findByText(/precisa também de uma conta bancária/)).toBeOnTheScreen();
  await submitStep(BANK_ACCOUNT);

  await screen.findByText('Conta em análise');
  expect(requests[1].body.pixKey).toEqual({ kind: 'phone', key: '(11) 98765-4321' });
});

test('retries with the same idempotency key after an unknown outcome', async () => {
  const { requests, submitStep, advanceToDestination } = await renderForm([
    createProblemResponse(503, 'service_unavailable'),
  ]);
  await advanceToDestination();
  await submitStep(BANK_ACCOUNT);
  await screen.findByRole('alert');

  await submitStep();

  await screen.findByText('Conta em análise');
  expect(requests[1].headers['idempotency-key']).toBe(requests[0].headers['idempotency-key']);
});

test('an account under review offers a button that leaves the screen', async () => {
  mockRoute('GET /me', createUser());
  mockRoute('GET /owner/payout-account', PENDING_ACCOUNT);
  const { user, getCurrentRoute } = await renderScreen(PayoutAccountScreen);

  await user.press(await screen.findByRole('button', { name: 'Concluir' }));

  expect(getCurrentRoute().name).toBe('Home');
});

test('asks before typed details are lost', async () => {
  const { user } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Nome completo'), 'Ana Lima');

  await user.press(screen.getByRole('button', { name: 'Voltar' }));

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});
