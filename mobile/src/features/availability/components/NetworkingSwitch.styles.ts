import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ stacked }) => {
  const cardPadding = stacked ? SPACE.md : SPACE.lg;
  return {
    // The row has padding of its own, so it runs to the edges of the card that it ends.
    foot: { marginBottom: -cardPadding, marginHorizontal: -cardPadding },
  };
});
