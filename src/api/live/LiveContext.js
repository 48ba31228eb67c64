import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';

import { createLiveClient } from './liveClient';

/** The default client never connects, so a screen also renders outside `LiveProvider`. */
export const LiveContext = createContext(createLiveClient());

/**
 * Keeps the cached slots and details of `venueId` current while the caller is mounted.
 *
 * @returns {import('./liveClient').LiveStatus}
 */
export function useLiveVenue(venueId) {
  const client = useContext(LiveContext);
  useEffect(() => client.subscribeToVenue(venueId), [client, venueId]);
  return useSyncExternalStore(client.addStatusListener, client.getStatus);
}

/**
 * Calls `onChange` with each `changed` message about `resource`, a tag of openapi.yaml. Queries
 * need no listener: their tags are invalidated for them.
 *
 * @param {(message: import('./liveClient').LiveMessage) => void} onChange
 */
export function useLiveChanges(resource, onChange) {
  const client = useContext(LiveContext);
  useEffect(
    () =>
      client.addMessageListener(message => {
        if (message.type === 'changed' && message.resource === resource) {
          onChange(message);
        }
      }),
    [client, resource, onChange],
  );
}
