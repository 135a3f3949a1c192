import { themedStyles } from '@theme/look';
import { MIN_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, scale, stacked }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: stacked ? SPACE.sm : SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // Past 200%, a long word needs all the width to stay whole.
  full: { minHeight: MIN_SIZE.button, paddingHorizontal: scale > 2 ? SPACE.xs : SPACE.lg },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colours.action },
  secondary: { borderColor: colours.action, borderWidth: 1.5 },
  plain: { paddingHorizontal: SPACE.sm },
  danger: { borderColor: colours.error, borderWidth: 1.5 },
  disabled: { backgroundColor: colours.sunken, borderColor: colours.divider },
}));
