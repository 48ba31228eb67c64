import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShowToast } from '../../../components/Toast';

/**
 * `exitScreen(message, navigate)` shows `message` and runs `navigate`, or goes back. It does so once
 * `isExiting` has rendered, which lifts the unsaved changes guard.
 */
export function useExitAfterSave() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [pendingExit, setPendingExit] = useState(null);

  useEffect(() => {
    if (pendingExit) {
      showToast({ message: pendingExit.message });
      pendingExit.navigate();
    }
  }, [pendingExit, showToast]);

  function exitScreen(message, navigate = () => navigation.goBack()) {
    setPendingExit({ message, navigate });
  }

  return { isExiting: pendingExit !== null, exitScreen };
}
