import {
  AndroidAllowedAuthMethodsEnum,
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';
import { Platform } from 'react-native';

const APP_NAME = 'Temquadra';
const CURRENCY = 'BRL';
const COMMON_METHOD_DATA = {
  countryCode: 'BR',
  currencyCode: CURRENCY,
  requestBilling: true,
  supportedNetworks: [
    SupportedNetworkEnum.Visa,
    SupportedNetworkEnum.Mastercard,
    SupportedNetworkEnum.Elo,
    SupportedNetworkEnum.Amex,
  ],
};

// The library requires a total even for an availability check; the sheet is not shown.
const AVAILABILITY_TOTAL = { label: APP_NAME, amountCents: 100 };

function describeApplePay({ merchantId }) {
  return {
    kind: 'apple_pay',
    isConfigured: Boolean(merchantId),
    cancellationCode: 'payment_error',
    method: {
      supportedMethods: PaymentMethodNameEnum.ApplePay,
      data: { ...COMMON_METHOD_DATA, merchantIdentifier: merchantId },
    },
    readToken: details => JSON.stringify(details.applePayToken.paymentData),
    // On iOS the library stores the city in `address2` and the state in `address3`.
    readAddress: ({ address1, address2, address3, postalCode }) => ({
      street: address1.replace(/\n/g, ', '),
      city: address2,
      state: address3,
      postalCode,
    }),
  };
}

function describeGooglePay({ merchantId, gateway, environment }) {
  return {
    kind: 'google_pay',
    isConfigured: Boolean(merchantId),
    cancellationCode: 'E_CANCELLED_BY_USER',
    method: {
      supportedMethods: PaymentMethodNameEnum.AndroidPay,
      data: {
        ...COMMON_METHOD_DATA,
        environment,
        allowedAuthMethods: [AndroidAllowedAuthMethodsEnum.PAN_ONLY],
        gatewayConfig: { gateway, gatewayMerchantId: merchantId },
      },
    },
    // The signature covers the exact strings, so the token is not serialised again.
    readToken: details => details.androidPayToken.rawToken,
    readAddress: ({ address1, address2, address3, locality, administrativeArea, postalCode }) => ({
      street: [address1, address2, address3].filter(Boolean).join(', '),
      city: locality,
      state: administrativeArea,
      postalCode,
    }),
  };
}

function createPaymentRequest(method, { label, amountCents }) {
  const amount = { currency: CURRENCY, value: (amountCents / 100).toFixed(2) };
  // Apple requires an intermediary to name itself after the merchant.
  return new PaymentRequest([method], { total: { label: `${label} (via ${APP_NAME})`, amount } });
}

/** @returns {import('./types').Services['wallet']} */
export function createWallet({ applePay, googlePay }) {
  const provider =
    Platform.OS === 'ios' ? describeApplePay(applePay) : describeGooglePay(googlePay);

  return {
    async getAvailableKind() {
      if (!provider.isConfigured) {
        return null;
      }
      // The check rejects on an Android device without Google Play services.
      const isAvailable = await createPaymentRequest(provider.method, AVAILABILITY_TOTAL)
        .canMakePayment()
        .catch(() => false);
      return isAvailable ? provider.kind : null;
    },

    async requestPayment(total) {
      let response;
      try {
        response = await createPaymentRequest(provider.method, total).show();
      } catch (error) {
        if (error.code === provider.cancellationCode) {
          return null;
        }
        throw error;
      }

      return {
        walletToken: {
          kind: provider.kind,
          token: provider.readToken(response.details),
          billingAddress: provider.readAddress(response.details.billingAddress),
        },
        async complete(isSuccess) {
          await response.complete(isSuccess ? PaymentComplete.SUCCESS : PaymentComplete.FAIL);
        },
      };
    },
  };
}
