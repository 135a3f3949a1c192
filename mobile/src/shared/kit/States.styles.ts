import { themedStyles } from '@theme/look';
import { AVATAR_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  empty: { paddingVertical: SPACE.xl },
  halo: { backgroundColor: colours.tint, borderRadius: RADIUS.pill, padding: SPACE.lg },
  bones: { paddingVertical: SPACE.lg },
  boneRow: { flexDirection: 'row', gap: SPACE.md },
  boneFace: {
    backgroundColor: colours.sunken,
    borderRadius: RADIUS.pill,
    height: AVATAR_SIZE.small,
    width: AVATAR_SIZE.small,
  },
  boneLine: { backgroundColor: colours.sunken, borderRadius: SPACE.sm, height: SPACE.lg },
  boneShort: { width: '50%' },
}));
