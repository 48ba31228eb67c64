/** The end-to-end tests set `window.serverUrls`, so that one build serves every test server. */
export const serverUrls = window.serverUrls ?? {
  apiUrl: import.meta.env.API_URL,
  controlUrl: import.meta.env.CONTROL_URL,
};
