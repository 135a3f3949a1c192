import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  chip: {
    alignItems: 'center',
    borderColor: colours.border,
    borderRadius: 24,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  chosen: { backgroundColor: colours.tint, borderColor: colours.action },
  disabled: { backgroundColor: colours.sunken, borderColor: colours.divider },
}));
