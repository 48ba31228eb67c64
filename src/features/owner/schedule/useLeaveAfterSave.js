import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShowToast } from '../../../components/Toast';

/** `leave(message)` closes a form once `isSaved` has rendered, so that its guard does not ask. */
export function useLeaveAfterSave() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [message, setMessage] = useState();

  useEffect(() => {
    if (message) {
      showToast({ message });
      navigation.goBack();
    }
  }, [message, navigation, showToast]);

  return { isSaved: message !== undefined, leave: setMessage };
}
