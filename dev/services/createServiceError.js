export function createServiceError(operation, code) {
  return Object.assign(new Error(`${operation} failed with code "${code}".`), { code });
}
