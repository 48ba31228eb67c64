import { addTagTypes } from '..';

/**
 * Returns the cache tags that `message` makes stale.
 *
 * @param {import('./liveClient').LiveMessage} message
 */
export function listStaleTags({ type, resource, id }) {
  switch (type) {
    case 'changed':
      return [{ type: resource, id }];
    case 'ready':
      return addTagTypes;
    // Covers changes between a screen's first request and the start of its subscription.
    case 'subscribed':
      return [{ type: 'venues', id }, 'slots'];
    default:
      return [];
  }
}
