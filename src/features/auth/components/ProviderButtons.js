import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { usePublicSettings } from '../../../hooks/usePublicSettings';
import { radii, sizes, spacing } from '../../../theme';

const PROVIDER_ICONS = { apple: 'apple', google: 'google' };

/** One button for each sign-in provider that the server has configured. */
export function ProviderButtons({ pendingProviderId, onSelect }) {
  const { t } = useTranslation('auth');
  const { settings, isLoading } = usePublicSettings();

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.button} radius={radii.button} />
      </SkeletonGroup>
    );
  }
  if (!settings?.signInProviders.length) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {settings.signInProviders.map(({ id, label }) => (
        <Button
          key={id}
          variant="white"
          icon={PROVIDER_ICONS[id] ?? 'login'}
          label={label}
          aria-label={t('welcome.continueWithProvider', { provider: label })}
          isBusy={pendingProviderId === id}
          isDisabled={pendingProviderId !== null && pendingProviderId !== id}
          onPress={() => onSelect(id)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
