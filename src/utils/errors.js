import { i18n } from '../i18n';

/**
 * Returns the user's message for a failed request.
 *
 * @param {import('../api/baseQuery').ApiError} error
 */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error.code}`, 'errors:internal_error'], {
    retryAfterMinutes: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
  });
}
