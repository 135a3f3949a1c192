import { themedStyles } from '@theme/look';
import { FLOATING_SHADOW, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, scale, width }) => ({
  scrim: { backgroundColor: colours.scrim },
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2 * SPACE.xxl,
  },
  dialog: { width: 420 * scale },
  toast: {
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
    maxHeight: 420,
    width: width - 2 * SPACE.lg,
  },
  passing: { pointerEvents: 'none' },
}));
