import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useUpdateProfileMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { ErrorNotice } from '../../../components/Notice';
import { ProfileFields } from '../../../components/ProfileFields';
import { Screen } from '../../../components/Screen';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSignOut } from '../../../hooks/useSignOut';
import { selectSessionUser } from '../../../state/sessionSlice';
import { spacing } from '../../../theme';
import { profileSchema } from '../../../utils/profileSchema';
import { StepHeading } from '../components/StepHeading';

/** Saving completes the session's user, which makes the root navigator replace this screen. */
export function FirstProfileScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const sessionUser = useSelector(selectSessionUser);
  const { signOut, isSigningOut } = useSignOut();
  const [updateProfile] = useUpdateProfileMutation();
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: profileSchema,
    defaultValues: { name: sessionUser?.name ?? '', phone: '', cpf: '' },
    sendRequest: profileInput => updateProfile({ profileInput }),
  });

  // On a short screen, the footer covers the error under the last field.
  const scrollRef = useRef(null);
  const { errors } = form.formState;
  const hasOnlyCpfError = Boolean(errors.cpf) && !errors.name && !errors.phone;
  useEffect(() => {
    if (hasOnlyCpfError) {
      scrollRef.current.scrollToEnd({ animated: false });
    }
  }, [hasOnlyCpfError]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <View style={styles.header}>
          <Logo />
          <Button
            variant="quiet"
            icon="logout"
            label={t('firstProfile.signOut')}
            isBusy={isSigningOut}
            onPress={signOut}
          />
        </View>
      }
      offlineMessage={t('firstProfile.offlineMessage')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button label={t('common:actions.continue')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepHeading title={t('firstProfile.title')}>{t('firstProfile.message')}</StepHeading>
      <ProfileFields form={form} onSubmit={submit} />
      <Button
        variant="quiet"
        label={t('profile:deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
