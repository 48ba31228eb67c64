import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';

const ICONS_BY_TOPIC = {
  payments: 'cellphone-check',
  schedule: 'calendar-sync-outline',
  onSite: 'cash',
};

/** How a player's payment reaches the owner's bank. */
export function PayoutExplanation() {
  const { t } = useTranslation('ownerPayouts');
  return (
    <Section title={t('explanation.title')}>
      <ListGroup>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`explanation.${topic}.title`)}
            subtitle={t(`explanation.${topic}.message`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
