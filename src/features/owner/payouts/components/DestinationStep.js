import { getBankByCode } from '@brazilian-utils/brazilian-utils/get-bank-by-code';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { Field } from '../../../../components/Field';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { padBankCode } from '../form/request';
import { INPUT_PROPS, PayoutFields } from './PayoutFields';

const COMMON_BANKS = [
  { code: '341', name: 'Itaú' },
  { code: '260', name: 'Nubank' },
  { code: '001', name: 'Banco do Brasil' },
  { code: '237', name: 'Bradesco' },
  { code: '104', name: 'Caixa' },
  { code: '033', name: 'Santander' },
  { code: '077', name: 'Inter' },
  { code: '756', name: 'Sicoob' },
  { code: '748', name: 'Sicredi' },
];
const ACCOUNT_TYPES = ['checking', 'savings'];
const INPUT_PROPS_BY_PIX_KEY_KIND = {
  cpf: INPUT_PROPS.cpf,
  cnpj: INPUT_PROPS.cnpj,
  phone: INPUT_PROPS.phone,
  email: INPUT_PROPS.email,
  random: { autoCapitalize: 'none', maxLength: 100 },
};

function ChoiceField({ label, options, value, isWrapping, onChange }) {
  return (
    <Field label={label}>
      <ChipRow label={label} isWrapping={isWrapping} isInsideGutter>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** Where the money goes: a bank account, a PIX key, or both once the partner has asked for both. */
export function DestinationStep({ form, step, onSubmit }) {
  const { t } = useTranslation('ownerPayouts');
  const [destination, bankCode, accountType, pixKeyKind] = useWatch({
    control: form.control,
    name: ['destination', 'bankCode', 'accountType', 'pixKeyKind'],
  });
  const createOptions = (group, values) =>
    values.map(value => ({ value, label: t(`${group}.${value}`) }));
  const bankName = bankCode && getBankByCode(padBankCode(bankCode))?.name;

  function selectPixKeyKind(kind) {
    form.setValue('pixKeyKind', kind);
    form.clearErrors('pixKey');
  }

  return (
    <>
      <SegmentedControl
        options={createOptions('destinations', ['bank', 'pix'])}
        value={destination === 'pix' ? 'pix' : 'bank'}
        onChange={value => form.setValue('destination', value)}
      />
      {destination === 'pix' ? (
        <ChoiceField
          isWrapping
          label={t('fields.pixKeyKind')}
          options={createOptions('pixKeyKinds', Object.keys(INPUT_PROPS_BY_PIX_KEY_KIND))}
          value={pixKeyKind}
          onChange={selectPixKeyKind}
        />
      ) : (
        <>
          <ChoiceField
            label={t('fields.accountType')}
            options={createOptions('accountTypes', ACCOUNT_TYPES)}
            value={accountType}
            onChange={value => form.setValue('accountType', value)}
          />
          <ChoiceField
            label={t('fields.bank')}
            options={COMMON_BANKS.map(({ code, name }) => ({ value: code, label: name }))}
            value={padBankCode(bankCode)}
            onChange={code => form.setValue('bankCode', code, { shouldValidate: true })}
          />
        </>
      )}
      <PayoutFields
        form={form}
        names={step.fields}
        propsByName={{
          bankCode: bankName ? { hint: bankName } : {},
          pixKey: INPUT_PROPS_BY_PIX_KEY_KIND[pixKeyKind],
        }}
        onSubmit={onSubmit}
      />
    </>
  );
}
