const BANK_CODE_LENGTH = 3;

const FIELDS_BY_BANK_PATH = {
  bankAccount: 'bankCode',
  'bankAccount.bankCode': 'bankCode',
  'bankAccount.branchNumber': 'branch',
  'bankAccount.branchCheckDigit': 'branch',
  'bankAccount.accountNumber': 'accountNumber',
  'bankAccount.accountCheckDigit': 'accountNumber',
  'bankAccount.type': 'accountNumber',
};

export function padBankCode(bankCode) {
  return bankCode.padStart(BANK_CODE_LENGTH, '0');
}

function createHolder(values) {
  const { name, cpf, email, phone, birthDate, monthlyIncomeCents, occupation, address } = values;
  const person = { name, cpf, email, phone, birthDate, monthlyIncomeCents, occupation, address };
  if (values.holderKind === 'individual') {
    return { individual: person };
  }
  const { legalName, tradeName, cnpj, annualRevenueCents } = values;
  const representative = values.isHomeAddressSame
    ? person
    : { ...person, address: values.homeAddress };
  return {
    corporation: {
      legalName,
      tradeName,
      cnpj,
      annualRevenueCents,
      email,
      phone,
      address,
      representative,
    },
  };
}

function createBankAccount(values) {
  const [branchNumber, branchCheckDigit] = values.branch.split('-');
  const [accountNumber, accountCheckDigit] = values.accountNumber.split('-');
  return {
    bankCode: padBankCode(values.bankCode),
    branchNumber,
    branchCheckDigit,
    accountNumber,
    accountCheckDigit,
    type: values.accountType,
  };
}

/** Converts the values that the schema cast to the API's `PayoutAccountInput`. */
export function createPayoutAccountInput(values) {
  const { destination, pixKeyKind, pixKey } = values;
  return {
    ...createHolder(values),
    bankAccount: destination === 'pix' ? undefined : createBankAccount(values),
    pixKey: destination === 'bank' ? undefined : { kind: pixKeyKind, key: pixKey },
  };
}

/** Returns the form field whose value was sent at `path` of a `PayoutAccountInput`. */
export function getFieldName(path, { isHomeAddressSame }) {
  return (
    FIELDS_BY_BANK_PATH[path] ??
    path
      .replace('representative.address', isHomeAddressSame ? 'address' : 'homeAddress')
      .replace(/^(individual|corporation(\.representative)?)\./, '')
      .replace(/^(address|homeAddress)$/, '$1.postalCode')
  );
}
