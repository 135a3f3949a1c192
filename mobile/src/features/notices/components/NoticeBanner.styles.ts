import { themedStyles } from '@theme/look';
import { FLOATING_SHADOW, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  place: { left: SPACE.sm, position: 'absolute', right: SPACE.sm, top: SPACE.sm },
  banner: {
    borderColor: colours.border,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    padding: 0,
  },
  open: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.lg },
  close: { alignItems: 'center', paddingHorizontal: SPACE.xs },
}));
