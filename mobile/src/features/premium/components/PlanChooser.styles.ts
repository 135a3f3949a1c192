import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  plan: {
    borderColor: colours.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  chosen: { backgroundColor: colours.tint, borderColor: colours.action },
}));
