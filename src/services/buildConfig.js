import Config from 'react-native-config';

function readApiUrl() {
  const apiUrl = Config.APP_API_URL ?? '';
  const pattern = __DEV__ ? /^https?:\/\/[^/]/ : /^https:\/\/[^/]/;
  if (!pattern.test(apiUrl)) {
    throw new Error(
      `APP_API_URL is "${apiUrl}"; expected an https URL, or http in a debug build. Set it in .env and rebuild the app.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Reads the `APP_` variables that the native build compiled in from `.env`. */
export function readBuildConfig() {
  return {
    apiUrl: readApiUrl(),
    applePay: { merchantId: Config.APP_APPLE_PAY_MERCHANT_ID },
    googlePay: {
      merchantId: Config.APP_GOOGLE_PAY_MERCHANT_ID,
      gateway: Config.APP_GOOGLE_PAY_GATEWAY,
      environment: Config.APP_GOOGLE_PAY_ENVIRONMENT,
    },
  };
}
