import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something once it has finished what it is saying. */
export const speak = (words: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
