import type { ViewStyle } from 'react-native';

/** The style that gives a list's row its turn. A phone goes by where rows stand on screen. */
export const readingOrder: (index: number) => ViewStyle | undefined = () => undefined;
