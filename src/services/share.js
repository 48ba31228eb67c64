/* global btoa, TextEncoder -- Hermes implements both. */
import Share from 'react-native-share';

function encodeBase64(text) {
  // btoa accepts only Latin-1, so it receives the UTF-8 bytes.
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

/** @type {import('./types').Services['share']} */
export const share = {
  shareText: message => openShareSheet({ message }),

  shareJsonFile: ({ name, json }) =>
    openShareSheet({
      // Unlike `filename`, `filenames` gets no second extension appended on Android.
      urls: [`data:application/json;base64,${encodeBase64(json)}`],
      filenames: [name],
      type: 'application/json',
      // The library's Android FileProvider exposes the internal cache, not the external one.
      useInternalStorage: true,
    }),
};
