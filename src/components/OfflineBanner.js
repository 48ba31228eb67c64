import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../api';
import { useIsOffline } from '../hooks/useIsOffline';
import { Banner } from './Banner';

/** Shown only while offline. `message` says what that means for the screen. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (!useIsOffline()) {
    return null;
  }
  return (
    <Banner
      icon="wifi-off"
      title={t('offline.title')}
      message={message}
      actionLabel={t('actions.retry')}
      onAction={() => dispatch(api.internalActions.onOnline())}
      style={style}
    />
  );
}
