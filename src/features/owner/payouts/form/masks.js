import { formatCnpj as applyCnpjMask } from '@brazilian-utils/brazilian-utils/format-cnpj';

import { extractDigits } from '../../../../utils/identifiers';

/** Makes the library read the letters that registrations may have since July 2026. */
export const ALPHANUMERIC_CNPJ = { version: 2 };

const BRANCH_NUMBER_LENGTH = 4;

const extractAlphanumerics = text => text.toUpperCase().replace(/[^0-9A-Z]/g, '');

/** `12.ABC.345/01DE-35` */
export function formatCnpj(text) {
  return applyCnpjMask(text, ALPHANUMERIC_CNPJ);
}

/** `12/10/1985`, also from `2/5/1985` as it is typed or pasted. */
export function formatBirthDate(text) {
  const digits = extractDigits(text.replace(/\b(\d)(?=\D)/g, '0$1'));
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('/');
}

/** `1234` or `1234-5`. A shorter number that has a check digit is padded with zeros. */
export function formatBranch(text) {
  const characters = extractAlphanumerics(
    text.replace(/^\s*(\d+)(?=-)/, (_, number) => number.padStart(BRANCH_NUMBER_LENGTH, '0')),
  );
  const checkDigit = characters.charAt(BRANCH_NUMBER_LENGTH);
  return characters.slice(0, BRANCH_NUMBER_LENGTH) + (checkDigit && `-${checkDigit}`);
}

/** `56789-0`: the last character is the check digit. */
export function formatAccountNumber(text) {
  return extractAlphanumerics(text).replace(/^(.+)(.)$/, '$1-$2');
}
