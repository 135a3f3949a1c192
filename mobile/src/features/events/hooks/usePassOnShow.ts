import { useEffect, useRef } from 'react';

import { holdBright } from '@core/device/brightness';
import { hapticTap } from '@core/device/haptics';
import { useOnScreen } from '@core/useOnScreen';

/** While a pass is on show the screen is at its brightest, and being checked in gives a tap. */
export function usePassOnShow(checkedIn: boolean) {
  const onScreen = useOnScreen();
  useEffect(() => (onScreen ? holdBright() : undefined), [onScreen]);

  const wasCheckedIn = useRef(checkedIn);
  useEffect(() => {
    if (checkedIn && !wasCheckedIn.current) hapticTap();
    wasCheckedIn.current = checkedIn;
  }, [checkedIn]);
}
