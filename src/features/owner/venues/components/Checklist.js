import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { createStyles, radii, spacing, tones, useTheme } from '../../../../theme';
import { listChecklistItems } from '../checklist';

const STATE_MARKS = {
  done: { tone: tones.success, icon: 'check' },
  pending: { tone: tones.warning, icon: 'clock-outline' },
  failed: { tone: tones.danger, icon: 'alert-outline' },
  missing: { tone: tones.neutral },
};

function StateMark({ state, icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon: stateIcon = icon } = STATE_MARKS[state];
  return (
    <View style={[styles.mark, { backgroundColor: colors[tone.background] }]}>
      <Icon name={stateIcon} size={20} color={tone.foreground} />
    </View>
  );
}

export function Checklist({ listing }) {
  const { t } = useTranslation('ownerVenues');
  const styles = useStyles();
  const navigation = useNavigation();
  const items = listChecklistItems(listing);
  const doneCount = items.length - listing.missingRequirements.length;
  const { status } = listing.venue;
  const isLive = status === 'live';
  const draftTitleKey = doneCount === items.length ? 'ready' : 'incomplete';

  return (
    <Section
      title={t(`checklist.titles.${status === 'draft' ? draftTitleKey : status}`)}
      action={
        !isLive && (
          <Text variant="caption" color="textMuted">
            {t('checklist.progress', { doneCount, totalCount: items.length })}
          </Text>
        )
      }
    >
      {!isLive && (
        <View style={styles.progress}>
          {items.map(({ requirement }, index) => (
            <View key={requirement} style={[styles.step, index < doneCount && styles.doneStep]} />
          ))}
        </View>
      )}
      <ListGroup>
        {items.map(({ requirement, icon, state, subtitle, route }) => (
          <ListRow
            key={requirement}
            title={t(`checklist.${requirement}.title`)}
            subtitle={subtitle}
            leading={<StateMark state={state} icon={icon} />}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  progress: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  doneStep: { backgroundColor: colors.accent },
}));
