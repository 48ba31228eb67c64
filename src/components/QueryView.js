import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The cause of a failed request, with a retry. */
export function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-outline'}
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('actions.retry')} onPress={onRetry} isBusy={isRetrying} />
    </EmptyState>
  );
}

/**
 * Renders the loading, error, offline, empty or content state of an RTK Query result. It reads
 * `currentData`, so data of earlier arguments never shows, and it keeps data after a failed refetch.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.skeleton
 * @param {(data: any) => boolean} [props.isEmpty]
 * @param {import('react').ReactNode} [props.empty]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton, isEmpty, empty, children }) {
  const { currentData, error, isFetching, refetch } = query;

  if (currentData !== undefined) {
    return isEmpty?.(currentData) ? empty : children(currentData);
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
  }
  return skeleton;
}
