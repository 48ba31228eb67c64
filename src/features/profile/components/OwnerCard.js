import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { selectIsOwner, selectIsOwnerMode, setOwnerMode } from '../../../state/ownerSlice';
import { createStyles, spacing } from '../../../theme';

// With larger text, a word would not fit between the logo and the arrow.
const MAX_FONT_SCALE = 1.4;

function ActionCard({ textKey, icon, onPress }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Logo size={44} />
      <View style={styles.texts}>
        <Text variant="subheading" color="onStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`ownerCard.${textKey}.title`)}
        </Text>
        <Text variant="caption" color="onStrongMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`ownerCard.${textKey}.message`)}
        </Text>
      </View>
      <Icon name={icon} color="accent" />
    </Card>
  );
}

/** Invites a player to list a venue, and switches an owner between the two sets of tabs. */
export function OwnerCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);
  const isOwnerMode = useSelector(selectIsOwnerMode);

  return isOwner ? (
    <ActionCard
      textKey={isOwnerMode ? 'switchToPlayer' : 'switchToOwner'}
      icon="swap-horizontal"
      onPress={() => dispatch(setOwnerMode(!isOwnerMode))}
    />
  ) : (
    <ActionCard
      textKey="createVenue"
      icon="arrow-right"
      onPress={() => navigation.navigate('VenueEditor')}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderColor: colors.strongBorder,
    backgroundColor: colors.strong,
  },
  texts: { flex: 1 },
}));
