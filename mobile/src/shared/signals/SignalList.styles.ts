import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ stacked }) => ({
  signal: { borderLeftWidth: 3, paddingLeft: stacked ? SPACE.sm : SPACE.md },
  full: {
    borderBottomRightRadius: RADIUS.field,
    borderTopRightRadius: RADIUS.field,
    gap: SPACE.xs,
    paddingRight: stacked ? SPACE.sm : SPACE.md,
    paddingVertical: SPACE.md,
  },
  top: { rowGap: 0 },
}));
