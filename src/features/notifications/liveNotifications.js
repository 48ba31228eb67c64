import { addListener } from '@reduxjs/toolkit';

import { api } from '../../api';

/**
 * Reports each notification that arrives while subscribed. A live update only says to refetch the
 * unread summary, so an arrival is a newest notification whose ID sorts after every earlier one.
 */
export function createLiveNotifications(dispatch) {
  return {
    subscribe(listener) {
      // Null until the first response, whose notification was already there.
      let latestId = null;
      return dispatch(
        addListener({
          matcher: api.endpoints.getUnreadNotifications.matchFulfilled,
          effect({ payload: { newest } }) {
            if (latestId === null) {
              latestId = newest?.id ?? '';
            } else if (newest && newest.id > latestId) {
              latestId = newest.id;
              listener(newest);
            }
          },
        }),
      );
    },
  };
}
