import { formatCep } from '@brazilian-utils/brazilian-utils/format-cep';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../../../components/MoneyField';
import { FormTextField } from '../../../../components/TextField';
import { extractDigits, formatCpf, formatPhone } from '../../../../utils/identifiers';
import { formatAccountNumber, formatBirthDate, formatBranch, formatCnpj } from '../form/masks';

const MONEY_FIELDS = ['monthlyIncomeCents', 'annualRevenueCents'];
const WORDS = { autoCapitalize: 'words', maxLength: 100 };
// A check digit can be the letter X.
const BANK_NUMBER = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'characters' };

/** The keyboard, mask and autofill hint of each field, by the last part of its name. */
export const INPUT_PROPS = {
  name: { ...WORDS, autoComplete: 'name' },
  cpf: { formatText: formatCpf, inputMode: 'numeric', placeholder: '000.000.000-00' },
  legalName: { ...WORDS, autoComplete: 'organization' },
  tradeName: WORDS,
  cnpj: { formatText: formatCnpj, autoCapitalize: 'characters', placeholder: '00.000.000/0000-00' },
  birthDate: { formatText: formatBirthDate, inputMode: 'numeric' },
  occupation: { maxLength: 100 },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', maxLength: 100 },
  phone: {
    formatText: formatPhone,
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: '(00) 00000-0000',
  },
  postalCode: {
    formatText: formatCep,
    inputMode: 'numeric',
    autoComplete: 'postal-code',
    placeholder: '00000-000',
  },
  street: WORDS,
  number: { keyboardType: 'numbers-and-punctuation', maxLength: 20 },
  complement: { maxLength: 100 },
  district: WORDS,
  city: WORDS,
  state: {
    formatText: text => text.trim().toUpperCase(),
    autoCapitalize: 'characters',
    maxLength: 2,
    placeholder: 'SP',
  },
  bankCode: {
    formatText: text => extractDigits(text).slice(0, 3),
    inputMode: 'numeric',
    placeholder: '000',
  },
  branch: { ...BANK_NUMBER, formatText: formatBranch, placeholder: '0000' },
  accountNumber: { ...BANK_NUMBER, formatText: formatAccountNumber, placeholder: '00000-0' },
};

/** Text fields in order. The return key moves to the next one, and calls `onSubmit` on the last. */
export function PayoutFields({ form, names, propsByName = {}, onSubmit }) {
  const { t } = useTranslation('ownerPayouts');
  return names.map((name, index) => {
    const fieldKey = name.split('.').pop();
    const nextName = names[index + 1];
    const FieldComponent = MONEY_FIELDS.includes(name) ? MoneyField : FormTextField;
    return (
      <FieldComponent
        key={name}
        control={form.control}
        name={name}
        label={t(`fields.${fieldKey}`)}
        hint={t(`hints.${fieldKey}`, { defaultValue: '' })}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextName ? () => form.setFocus(nextName) : onSubmit}
        {...INPUT_PROPS[fieldKey]}
        {...propsByName[name]}
      />
    );
  });
}
