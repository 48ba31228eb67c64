import { useEffect, useState } from 'react';

/** `exit(navigate)` runs `navigate` once `isExiting` has rendered, which lifts the unsaved changes guard. */
export function useExitAfterSave() {
  const [pendingExit, setPendingExit] = useState(null);

  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return { isExiting: pendingExit !== null, exit: navigate => setPendingExit({ navigate }) };
}
