import { StyleSheet } from 'react-native';

import { themedStyles } from '@theme/look';

export const useStyles = themedStyles(({ colours, maxWidth }) => ({
  ground: { alignItems: 'center', backgroundColor: colours.ground, flex: 1 },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  column: { flex: 1, maxWidth, width: '100%' },
}));
