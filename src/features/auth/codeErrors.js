import { i18n } from '../../i18n';
import { getErrorMessage } from '../../utils/errors';

/** True when the server judged the code, as opposed to a request that can be retried as it is. */
export function isCodeRefused(error) {
  return error?.code === 'code_incorrect' || isNewCodeRequired(error);
}

export function isNewCodeRequired(error) {
  return (
    error?.code === 'code_expired' ||
    error?.code === 'code_attempts_exceeded' ||
    error?.remainingAttemptCount === 0
  );
}

/** Returns the user's message for a refused code, with the attempts that remain. */
export function getCodeErrorMessage(error) {
  const count = error.remainingAttemptCount;
  if (count === 0) {
    return i18n.t('errors:code_attempts_exceeded');
  }
  return count ? i18n.t('auth:code.incorrect', { count }) : getErrorMessage(error);
}
