import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { readingOrder } from '@core/device/readingOrder';

/**
 * A FlashList's `CellRendererComponent`. A browser reports a row's size a moment late, and the list
 * throws if it has shrunk past that row by then, so only a row that is still there may report.
 */
export function ListCell({ onLayout, index, style, ...props }: ViewProps & { index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <View
      {...props}
      style={[style, readingOrder(index)]}
      onLayout={event => report.current?.(event)}
    />
  );
}
