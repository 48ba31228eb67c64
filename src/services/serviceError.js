/** Creates an error whose `code` is one of those that `types.js` lists for the failed call. */
export function createServiceError(code, message) {
  return Object.assign(new Error(message), { code });
}
