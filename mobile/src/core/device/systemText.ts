import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

/** The system's text size, and whether it asks for bold text. */
export function useSystemText() {
  const { fontScale } = useWindowDimensions();
  const [bold, setBold] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isBoldTextEnabled().then(setBold);
    const watch = AccessibilityInfo.addEventListener('boldTextChanged', setBold);
    return () => watch.remove();
  }, []);
  return { scale: fontScale, bold };
}
