import { useTranslation } from 'react-i18next';

import { formatCpf, formatPhone } from '../utils/identifiers';
import { FormTextField } from './TextField';

/** The name, phone and CPF fields of a `form` that uses `profileSchema`. */
export function ProfileFields({ form, hasCpfField = true, onSubmit }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('profileFields.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('profileFields.phone')}
        hint={t('profileFields.phoneHint')}
        placeholder="(00) 00000-0000"
        formatText={formatPhone}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint={hasCpfField ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={hasCpfField ? () => form.setFocus('cpf') : onSubmit}
      />
      {hasCpfField && (
        <FormTextField
          control={form.control}
          name="cpf"
          label={t('profileFields.cpf')}
          hint={t('profileFields.cpfHint')}
          placeholder="000.000.000-00"
          formatText={formatCpf}
          autoComplete="off"
          inputMode="numeric"
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
