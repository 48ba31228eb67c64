import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

const TOPICS = ['cancellation', 'payment', 'refund', 'deposit', 'plan', 'trial'];

/** Frequent questions, of which one at a time shows its answer. */
export function QuestionList() {
  const { t } = useTranslation('profile', { keyPrefix: 'help.topics' });
  const [expandedTopic, setExpandedTopic] = useState(null);

  return (
    <ListGroup>
      {TOPICS.map(topic => {
        const isExpanded = topic === expandedTopic;
        return (
          <ListRow
            key={topic}
            aria-expanded={isExpanded}
            title={t(`${topic}.question`)}
            subtitle={isExpanded && t(`${topic}.answer`)}
            trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
            onPress={() => setExpandedTopic(isExpanded ? null : topic)}
          />
        );
      })}
    </ListGroup>
  );
}
