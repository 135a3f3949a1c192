import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  premium: { backgroundColor: colours.premiumGround },
  standard: { backgroundColor: colours.sunken },
}));
