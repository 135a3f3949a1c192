import { themedStyles } from '@theme/look';
import { AVATAR_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, scale }) => ({
  row: { padding: SPACE.lg },
  tile: {
    alignItems: 'center',
    backgroundColor: colours.tint,
    borderRadius: RADIUS.field,
    minWidth: AVATAR_SIZE.medium * scale,
    padding: SPACE.sm,
  },
  faces: { flexDirection: 'row', paddingRight: SPACE.xs },
  face: { marginRight: -SPACE.xs },
}));
