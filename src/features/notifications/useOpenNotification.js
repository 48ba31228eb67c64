import { useLinkTo } from '@react-navigation/native';

import { useMarkNotificationReadMutation } from '../../api';

/** `bookings/1` or `temquadra://bookings/1` becomes `/bookings/1`. */
const toHref = link => link.replace(/^(temquadra:\/\/)?\/?/, '/');

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const linkTo = useLinkTo();
  const [markRead] = useMarkNotificationReadMutation();

  return ({ id, link, isRead }) => {
    if (!isRead) {
      markRead({ id });
    }
    try {
      linkTo(toHref(link));
    } catch {
      // A newer server can send a link that this version of the app has no screen for.
      linkTo('/notifications');
    }
  };
}
