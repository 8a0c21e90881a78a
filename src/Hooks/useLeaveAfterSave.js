import {useEffect, useState} from 'react';

/**
 * Returns `[isLeaving, leave]`. `leave(navigate)` runs `navigate` after the render in which
 * `isLeaving` has switched the form's DiscardGuard off.
 */
export function useLeaveAfterSave() {
  const [exit, setExit] = useState(null);

  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return [exit !== null, navigate => setExit({navigate})];
}
