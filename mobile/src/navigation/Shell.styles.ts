import { themedStyles } from '@theme/look';

export const useStyles = themedStyles(({ colours, maxWidth }) => ({
  ground: { alignItems: 'center', backgroundColor: colours.ground, flex: 1 },
  column: { flex: 1, maxWidth, width: '100%' },
}));
