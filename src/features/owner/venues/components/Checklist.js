import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { StepBars } from '../../components/ProgressBar';
import { ToneIcon } from '../../components/ToneIcon';
import { listChecklistItems } from '../checklist';

const STATE_MARKS = {
  done: { tone: 'success', icon: 'check' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-outline' },
  missing: { tone: 'neutral' },
};

export function Checklist({ listing }) {
  const { t } = useTranslation('ownerVenues');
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
      {!isLive && <StepBars stepCount={items.length} filledCount={doneCount} />}
      <ListGroup>
        {items.map(({ requirement, icon, state, subtitle, route }) => (
          <ListRow
            key={requirement}
            title={t(`checklist.${requirement}.title`)}
            subtitle={subtitle}
            leading={<ToneIcon icon={icon} {...STATE_MARKS[state]} />}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
