import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  offline: {
    backgroundColor: colours.sunken,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  refused: { backgroundColor: colours.errorGround, paddingHorizontal: SPACE.lg, rowGap: 0 },
}));
