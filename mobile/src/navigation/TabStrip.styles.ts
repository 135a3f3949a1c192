import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  bar: { backgroundColor: colours.ground, borderTopColor: colours.divider, borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  tab: { alignItems: 'center', flexGrow: 1, paddingVertical: SPACE.xs },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  chosen: { backgroundColor: colours.tint },
  dot: { height: 12, position: 'absolute', right: SPACE.xs, top: 0, width: 12 },
}));
