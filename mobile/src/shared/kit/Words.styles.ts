import { mapValues } from 'es-toolkit';

import { themedStyles } from '@theme/look';

export const useVariants = themedStyles(({ type }) => type);
export const useTones = themedStyles(({ colours }) => mapValues(colours, color => ({ color })));

export const useStyles = themedStyles(({ colours, weights }) => ({
  wrapping: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
  strong: weights.strong,
  link: { textDecorationLine: 'underline' },
  marked: { ...weights.strong, backgroundColor: colours.highlight, color: colours.onHighlight },
}));
