import { themedStyles } from '@theme/look';
import { RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, dark, stacked }) => ({
  line: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  day: { paddingVertical: SPACE.sm },
  bubble: {
    borderRadius: RADIUS.bubble,
    maxWidth: stacked ? '96%' : '84%',
    minWidth: 80,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  mine: {
    alignSelf: 'flex-end',
    backgroundColor: colours.action,
    borderBottomRightRadius: SPACE.xs,
  },
  theirs: {
    alignSelf: 'flex-start',
    backgroundColor: dark ? colours.raised : colours.sunken,
    borderBottomLeftRadius: SPACE.xs,
  },
  failed: { backgroundColor: colours.errorGround, borderColor: colours.error, borderWidth: 1 },
  time: { alignSelf: 'flex-end' },
  notSent: { justifyContent: 'flex-end' },
}));
