import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useGetCurrentUserQuery } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { selectSessionUser } from '../../../state/sessionSlice';
import { spacing } from '../../../theme';
import { formatPhone } from '../../../utils/identifiers';
import { maskCpf } from '../formatProfile';

// With larger text, a surname or the CPF would not fit between the avatar and the button.
const MAX_FONT_SCALE = 1.3;

/** The name comes from the stored session, so it shows offline. The phone and CPF are never stored. */
export function ProfileSummary() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const name = useSelector(selectSessionUser)?.name ?? '';
  const { data: user, isLoading } = useGetCurrentUserQuery();

  return (
    <View style={styles.summary}>
      <Avatar name={name} size="large" tone="accent" />
      <View style={styles.texts}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="headline" numberOfLines={2}>
          {name}
        </Text>
        {isLoading && (
          <SkeletonGroup>
            <Skeleton width="85%" height={18} />
          </SkeletonGroup>
        )}
        {user && (
          <View style={styles.identifiers}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatPhone(user.phone)}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('summary.cpf', { cpf: maskCpf(user.cpf) })}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  identifiers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
