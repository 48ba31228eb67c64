import { formatCpf, formatPhone } from '../../../../utils/identifiers';

const ADDRESS_PARTS = ['postalCode', 'street', 'number', 'complement', 'district', 'city', 'state'];
const IDENTITY_FIELDS = ['name', 'cpf'];
const COMPANY_FIELDS = ['legalName', 'tradeName', 'cnpj', 'annualRevenueCents'];
const PERSONAL_FIELDS = ['birthDate', 'occupation', 'monthlyIncomeCents', 'email', 'phone'];

const BANK_FIELDS = ['bankCode', 'branch', 'accountNumber'];

/** @param {'address' | 'homeAddress'} addressName */
function listAddressFields(addressName) {
  return ADDRESS_PARTS.map(part => `${addressName}.${part}`);
}

export function createDefaultValues(user) {
  const emptyAddress = Object.fromEntries(ADDRESS_PARTS.map(part => [part, '']));
  const textFields = [...COMPANY_FIELDS, ...PERSONAL_FIELDS, ...BANK_FIELDS, 'pixKey'];
  return {
    ...Object.fromEntries(textFields.map(name => [name, ''])),
    holderKind: 'individual',
    name: user.name,
    cpf: formatCpf(user.cpf),
    email: user.email,
    phone: formatPhone(user.phone),
    address: emptyAddress,
    isHomeAddressSame: false,
    homeAddress: emptyAddress,
    destination: 'bank',
    accountType: 'checking',
    pixKeyKind: 'cpf',
  };
}

/**
 * Returns the steps for the choices in `values`, each with the text fields that it requires.
 * `destination` becomes `both` once the partner has refused a PIX key alone.
 *
 * @returns {{name: string, fields: string[]}[]}
 */
export function listSteps({ holderKind, isHomeAddressSame, destination }) {
  const destinationStep = {
    name: 'destination',
    fields: [
      ...(destination === 'pix' ? [] : BANK_FIELDS),
      ...(destination === 'bank' ? [] : ['pixKey']),
    ],
  };
  if (holderKind === 'individual') {
    return [
      { name: 'holder', fields: IDENTITY_FIELDS },
      { name: 'person', fields: PERSONAL_FIELDS },
      { name: 'address', fields: listAddressFields('address') },
      destinationStep,
    ];
  }
  return [
    { name: 'holder', fields: COMPANY_FIELDS },
    { name: 'companyAddress', fields: listAddressFields('address') },
    { name: 'representative', fields: [...IDENTITY_FIELDS, ...PERSONAL_FIELDS] },
    { name: 'homeAddress', fields: isHomeAddressSame ? [] : listAddressFields('homeAddress') },
    destinationStep,
  ];
}
