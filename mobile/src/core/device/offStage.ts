import type { ViewStyle } from 'react-native';

/** The style of a screen that is mounted but not shown. A phone detaches those itself. */
export const OFF_STAGE: ViewStyle = {};
