import { object, string } from 'yup';

import { extractDigits, isValidCpf, isValidMobilePhone, parsePhone } from './identifiers';

/** Validates the fields of `ProfileFields` and casts them to the API's `ProfileInput`. */
export const profileSchema = object({
  name: string()
    .transform(name => name.trim().replace(/\s+/g, ' '))
    .min(2, 'errors:invalid_name')
    .max(64, 'errors:invalid_name'),
  phone: string()
    .transform(parsePhone)
    .test('mobilePhone', 'errors:invalid_phone', phone => isValidMobilePhone(phone)),
  cpf: string()
    .transform(extractDigits)
    .test('cpf', 'errors:invalid_cpf', cpf => isValidCpf(cpf)),
});
