import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

/** Rows that explain something. Each key of `icons` has a `title` and a `message` under `keyPrefix`. */
export function FactList({ keyPrefix, icons }) {
  const { t } = useTranslation('profile', { keyPrefix });
  return (
    <ListGroup>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow key={key} icon={icon} title={t(`${key}.title`)} subtitle={t(`${key}.message`)} />
      ))}
    </ListGroup>
  );
}
