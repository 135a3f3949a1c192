import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, stacked }) => ({
  well: {
    backgroundColor: colours.sunken,
    borderRadius: RADIUS.field,
    padding: stacked ? SPACE.sm : SPACE.md,
  },
  top: { rowGap: 0 },
  folding: { paddingVertical: SPACE.md },
  emblem: { backgroundColor: colours.tint, borderRadius: RADIUS.pill, padding: SPACE.sm },
}));
