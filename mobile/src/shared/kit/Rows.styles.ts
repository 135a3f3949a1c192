import { themedStyles } from '@theme/look';
import { MIN_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, scale, stacked }) => {
  const thumb = 22 * Math.min(scale, 2);
  return {
    row: {
      borderRadius: RADIUS.card,
      minHeight: MIN_SIZE.header,
      paddingHorizontal: stacked ? SPACE.md : SPACE.lg,
      paddingVertical: SPACE.md,
    },
    tile: { backgroundColor: colours.tint, borderRadius: SPACE.sm, padding: SPACE.sm },
    state: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
    track: {
      borderColor: colours.border,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      padding: 2,
      width: thumb * 2.3,
    },
    trackOn: {
      alignItems: 'flex-end',
      backgroundColor: colours.action,
      borderColor: colours.action,
    },
    thumb: {
      backgroundColor: colours.border,
      borderRadius: RADIUS.pill,
      height: thumb,
      width: thumb,
    },
    thumbOn: { backgroundColor: colours.onAction },
  };
});
