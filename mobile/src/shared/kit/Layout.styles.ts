import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { themedStyles } from '@theme/look';
import { CARD_SHADOW, RADIUS, SPACE } from '@theme/tokens';

/** Each axis by itself, so that a later `rowGap` wins in a browser as it does on a phone. */
export const GAPS = StyleSheet.create(mapValues(SPACE, gap => ({ columnGap: gap, rowGap: gap })));

export const useStyles = themedStyles(({ colours, scale, stacked }) => ({
  box: { maxWidth: '100%', minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  inset: { paddingHorizontal: SPACE.lg },
  centred: { alignItems: 'center' },
  row: { alignItems: 'center', flexDirection: 'row' },
  wrap: { alignContent: 'center', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  card: {
    backgroundColor: colours.raised,
    borderColor: colours.divider,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    padding: stacked ? SPACE.md : SPACE.lg,
  },
  group: { padding: 0 },
  divider: { backgroundColor: colours.divider, height: 1 },
  dot: {
    backgroundColor: colours.accent,
    borderRadius: RADIUS.pill,
    height: 12 * Math.min(scale, 2),
    width: 12 * Math.min(scale, 2),
  },
}));
