import { getStateNameByCode } from '@brazilian-utils/brazilian-utils/get-state-name-by-code';
import { isValidCep } from '@brazilian-utils/brazilian-utils/is-valid-cep';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidEmail } from '@brazilian-utils/brazilian-utils/is-valid-email';
import { isValidPixKey } from '@brazilian-utils/brazilian-utils/is-valid-pix-key';
import { lazy, object, string } from 'yup';

import { parseVenueTime } from '../../../../utils/datetime';
import { isValidCpf, isValidMobilePhone, parsePhone } from '../../../../utils/identifiers';
import { priceSchema } from '../../../../utils/money';
import { profileSchema } from '../../../../utils/profileSchema';
import { ALPHANUMERIC_CNPJ } from './masks';
import { listSteps } from './steps';

const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const MAX_EMAIL_LENGTH = 64;
const MAX_INCOME_CENTS = 100_000_000_000;

const PIX_KEY_VALIDATORS = {
  cpf: key => isValidCpf(key),
  cnpj: key => isValidCnpj(key, ALPHANUMERIC_CNPJ),
  phone: key => isValidMobilePhone(parsePhone(key)),
  email: key => isValidPixKey(key, { accept: ['email'] }),
  random: key => isValidPixKey(key, { accept: ['evp'] }),
};

const getMessageKey = name => `ownerPayouts:errors.${name}`;
const createTextSchema = (name, isValid) =>
  string()
    .trim()
    .test(name, getMessageKey(name), text => isValid(text));

const requiredText = createTextSchema('required', text => text !== '');
const incomeSchema = priceSchema.max(MAX_INCOME_CENTS, getMessageKey('incomeTooHigh'));

const addressSchema = object({
  postalCode: createTextSchema('postalCode', isValidCep),
  street: requiredText,
  number: requiredText,
  complement: string().trim(),
  district: requiredText,
  city: requiredText,
  state: createTextSchema('state', code => Boolean(getStateNameByCode(code))),
});

function createBirthDateSchema(today) {
  const calculateAge = date => parseVenueTime(today).diff(parseVenueTime(date), 'years');
  return string()
    .transform(text => text.split('/').reverse().join('-'))
    .test('birthDate', (date, context) => {
      const ageYears = /^\d{4}-\d\d-\d\d$/.test(date) ? calculateAge(date) : NaN;
      const errorName = ageYears < MIN_AGE_YEARS ? 'underage' : 'birthDate';
      return (
        (ageYears >= MIN_AGE_YEARS && ageYears < MAX_AGE_YEARS) ||
        context.createError({ message: getMessageKey(errorName) })
      );
    });
}

/** Validates and casts the fields of the steps that apply, as of the date `today`. */
export function createPayoutSchema(today) {
  return lazy(values => {
    const fieldNames = listSteps(values).flatMap(step => step.fields);
    return object({
      name: profileSchema.fields.name,
      cpf: profileSchema.fields.cpf,
      phone: profileSchema.fields.phone,
      email: createTextSchema(
        'email',
        text => isValidEmail(text) && text.length <= MAX_EMAIL_LENGTH,
      ),
      birthDate: createBirthDateSchema(today),
      occupation: requiredText,
      monthlyIncomeCents: incomeSchema,
      legalName: requiredText,
      tradeName: requiredText,
      cnpj: createTextSchema('cnpj', PIX_KEY_VALIDATORS.cnpj),
      annualRevenueCents: incomeSchema,
      address: addressSchema,
      homeAddress: addressSchema,
      bankCode: createTextSchema('bankCode', code => /^\d{1,3}$/.test(code)),
      branch: createTextSchema('branch', branch => /^\d{1,4}(-\w)?$/.test(branch)),
      accountNumber: createTextSchema('accountNumber', number => /^\d{1,13}-\w$/.test(number)),
      pixKey: createTextSchema('pixKey', PIX_KEY_VALIDATORS[values.pixKeyKind]),
    }).pick(fieldNames.map(name => name.split('.')[0]));
  });
}
