import { themedStyles } from '@theme/look';
import { RADIUS } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  frame: {
    aspectRatio: 4 / 3,
    backgroundColor: colours.sunken,
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  camera: { flex: 1 },
}));
