import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone as applyPhoneMask } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import { parsePhone as parseNationalPhone } from '@brazilian-utils/brazilian-utils/parse-phone';

const MOBILE_DIGIT_COUNT = 11;
const INCOMPLETE_COUNTRY_CODE = /^\+5{0,2}$/;

export { formatCpf, isValidCpf, isValidMobilePhone };

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** Returns the area code and number in `text`, without a country code or a leading 0. */
export function parsePhone(text) {
  const digits = extractDigits(text.replace(/\+\s*55/, '')).replace(/^0+/, '');
  const leadingDigits = digits.slice(0, MOBILE_DIGIT_COUNT);
  // 55 is also an area code, which one extra keystroke must not turn into the country code.
  const hasExtraDigit =
    digits.length === MOBILE_DIGIT_COUNT + 1 && isValidMobilePhone(leadingDigits);
  return hasExtraDigit ? leadingDigits : parseNationalPhone(digits);
}

/** Masks a whole or partial phone number: `(11) 98765-4321`. */
export function formatPhone(text) {
  // A typed `+55` stays until the area code begins, or its digits would become the area code.
  return INCOMPLETE_COUNTRY_CODE.test(text)
    ? text
    : applyPhoneMask(parsePhone(text), { mask: 'nanp' });
}
