import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  inset: { paddingHorizontal: SPACE.lg },
  end: { paddingBottom: SPACE.sm },
  foot: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  pinned: { borderTopColor: colours.divider, borderTopWidth: 1 },
  top: { paddingVertical: SPACE.lg },
  name: { flexShrink: 1, paddingRight: SPACE.md, paddingVertical: SPACE.xs },
  send: { alignSelf: 'flex-end', padding: SPACE.xs },
}));
