import { NativeModules, Platform } from 'react-native';

import { createWallet } from './wallet';

// The library's JavaScript runs against a mock of its native module, so these tests cover the
// request that it builds and the response that it parses.
jest.mock('@rnw-community/react-native-payments', () => {
  require('react-native').NativeModules.Payments = {
    canMakePayments: jest.fn(),
    show: jest.fn(),
    complete: jest.fn(),
  };
  return jest.requireActual('@rnw-community/react-native-payments');
});

// The library imports validator's ES module build, which Jest does not transform.
jest.mock('validator/es/lib/isDecimal', () => require('validator/lib/isDecimal'));

const { Payments } = NativeModules;
const config = {
  applePay: { merchantId: 'merchant.br.com.temquadra.app' },
  googlePay: { merchantId: 'acc_1', gateway: 'pagarme', environment: 'TEST' },
};
const total = { label: 'Arena Sul', amountCents: 15005 };
const billingAddress = {
  street: 'Rua Augusta, 100, Apto 4',
  city: 'São Paulo',
  state: 'SP',
  postalCode: '01305-000',
};

const applePayToken = JSON.stringify({ version: 'EC_v1', data: 'ZGF0YQ==', header: {} });
const applePayResponse = JSON.stringify({
  token: { paymentData: applePayToken },
  billingContact: { postalAddress: { ...billingAddress, street: 'Rua Augusta, 100\nApto 4' } },
});

const googlePayToken = String.raw`{"signature":"c2ln\u003d","signedMessage":"{\"tag\":\"t\"}"}`;
const googlePayResponse = JSON.stringify({
  paymentMethodData: {
    tokenizationData: { token: googlePayToken },
    info: {
      billingAddress: {
        address1: 'Rua Augusta, 100',
        address2: 'Apto 4',
        locality: 'São Paulo',
        administrativeArea: 'SP',
        postalCode: '01305-000',
      },
    },
  },
});

function rejectSheet(code) {
  Payments.show.mockRejectedValue(Object.assign(new Error('Sheet closed'), { code }));
}

describe.each([
  {
    platform: 'ios',
    kind: 'apple_pay',
    token: applePayToken,
    response: applePayResponse,
    cancellationCode: 'payment_error',
    expectedRequest: {
      merchantIdentifier: 'merchant.br.com.temquadra.app',
      currencyCode: 'BRL',
      requiredBillingContactFields: true,
    },
  },
  {
    platform: 'android',
    kind: 'google_pay',
    token: googlePayToken,
    response: googlePayResponse,
    cancellationCode: 'E_CANCELLED_BY_USER',
    expectedRequest: {
      transactionInfo: { currencyCode: 'BRL', totalPrice: '150.05' },
      allowedPaymentMethods: [
        {
          parameters: { allowedAuthMethods: ['PAN_ONLY'], billingAddressRequired: true },
          tokenizationSpecification: {
            parameters: { gateway: 'pagarme', gatewayMerchantId: 'acc_1' },
          },
        },
      ],
    },
  },
])('$kind', ({ platform, kind, token, response, cancellationCode, expectedRequest }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    Payments.canMakePayments.mockResolvedValue(true);
    Payments.show.mockResolvedValue(response);
  });

  test('is available when the device can pay', async () => {
    await expect(createWallet(config).getAvailableKind()).resolves.toBe(kind);
  });

  test('is unavailable when the device cannot pay', async () => {
    Payments.canMakePayments.mockResolvedValue(false);
    await expect(createWallet(config).getAvailableKind()).resolves.toBeNull();
  });

  test('is unavailable when the availability check fails', async () => {
    Payments.canMakePayments.mockRejectedValue(new Error('Not supported'));
    await expect(createWallet(config).getAvailableKind()).resolves.toBeNull();
  });

  test('is unavailable without a merchant ID', async () => {
    const wallet = createWallet({ applePay: { merchantId: '' }, googlePay: { merchantId: '' } });
    await expect(wallet.getAvailableKind()).resolves.toBeNull();
  });

  test('requests the amount in reais for the configured merchant', async () => {
    await createWallet(config).requestPayment(total);

    const [request, details] = Payments.show.mock.lastCall;
    expect(JSON.parse(request)).toMatchObject(expectedRequest);
    expect(details.total.amount).toEqual({ currency: 'BRL', value: '150.05' });
  });

  test('names the venue and the app as the payee', async () => {
    await createWallet(config).requestPayment(total);

    const [, details] = Payments.show.mock.lastCall;
    expect(details.total.label).toBe('Arena Sul (via Temquadra)');
  });

  test('returns the unmodified token and the billing address', async () => {
    const { walletToken } = await createWallet(config).requestPayment(total);
    expect(walletToken).toEqual({ kind, token, billingAddress });
  });

  test.each([
    [true, 'success'],
    [false, 'fail'],
  ])('completes isSuccess %p as %s', async (isSuccess, expectedStatus) => {
    const payment = await createWallet(config).requestPayment(total);
    await payment.complete(isSuccess);
    expect(Payments.complete).toHaveBeenLastCalledWith(expectedStatus);
  });

  test('resolves to null when the user cancels', async () => {
    rejectSheet(cancellationCode);
    await expect(createWallet(config).requestPayment(total)).resolves.toBeNull();
  });

  test('rejects when the sheet fails', async () => {
    rejectSheet('E_FAILED_PROCESSING');
    await expect(createWallet(config).requestPayment(total)).rejects.toThrow('Sheet closed');
  });
});
