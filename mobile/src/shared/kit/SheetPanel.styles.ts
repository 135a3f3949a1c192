import { StyleSheet } from 'react-native';

import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, dark, width }) => ({
  root: { alignItems: 'center', flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  column: { flex: 1, pointerEvents: 'box-none', width },
  ground: {
    backgroundColor: dark ? colours.sunken : colours.ground,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colours.border,
    borderRadius: RADIUS.pill,
    height: SPACE.xs,
    marginVertical: SPACE.md,
    width: 40,
  },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
}));
