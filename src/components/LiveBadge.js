import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

const APPEARANCES = {
  live: { tone: 'success', icon: 'circle-medium' },
  connecting: { tone: 'neutral', icon: 'sync' },
  disconnected: { tone: 'neutral', icon: 'sync-off' },
};

/** @param {{status: import('../api/live/liveClient').LiveStatus}} props */
export function LiveBadge({ status }) {
  const { t } = useTranslation('slots');
  return <Badge label={t(`liveStatus.${status}`)} {...APPEARANCES[status]} />;
}
