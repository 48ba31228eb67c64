import { getDeviceState } from '../device/state';
import { showConfirmation } from '../device/systemSheet';
import { formatCents } from '../formatCents';

const BILLING_ADDRESS = {
  street: 'Rua dos Pinheiros, 1000',
  city: 'São Paulo',
  state: 'SP',
  postalCode: '05422001',
};

const createRandomBase64 = () => btoa(crypto.randomUUID());

// Each token has the fields of the wallet's real payment token, with random values.
const WALLETS = {
  apple_pay: {
    title: 'Apple Pay',
    createToken: () => ({
      version: 'EC_v1',
      data: createRandomBase64(),
      signature: createRandomBase64(),
      header: {
        ephemeralPublicKey: createRandomBase64(),
        publicKeyHash: createRandomBase64(),
        transactionId: crypto.randomUUID(),
      },
    }),
  },
  google_pay: {
    title: 'Google Pay',
    createToken: () => ({
      protocolVersion: 'ECv2',
      signature: createRandomBase64(),
      intermediateSigningKey: {
        signedKey: JSON.stringify({ keyValue: createRandomBase64() }),
        signatures: [createRandomBase64()],
      },
      signedMessage: JSON.stringify({ encryptedMessage: createRandomBase64() }),
    }),
  },
};

export const wallet = {
  getAvailableKind: async () => getDeviceState().walletKind,

  async requestPayment({ label, amountCents }) {
    const kind = getDeviceState().walletKind;
    const { title, createToken } = WALLETS[kind];
    const isConfirmed = await showConfirmation({
      title,
      text: `${label}\n${formatCents(amountCents)}\nVisa •••• 0010`,
      confirmLabel: 'Pay',
    });
    if (!isConfirmed) {
      return null;
    }
    return {
      walletToken: { kind, token: JSON.stringify(createToken()), billingAddress: BILLING_ADDRESS },
      // The fake sheet closes on confirmation, so it has no result to display.
      complete: async () => {},
    };
  },
};
