import { themedStyles } from '@theme/look';
import { MIN_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  frame: { backgroundColor: colours.ground, flex: 1 },
  bar: {
    alignItems: 'center',
    borderBottomColor: colours.divider,
    borderBottomWidth: 1,
    columnGap: SPACE.sm,
    flexDirection: 'row',
    minHeight: MIN_SIZE.header,
    paddingHorizontal: SPACE.xs,
  },
  title: { minHeight: MIN_SIZE.header, rowGap: 0 },
  titleWords: { paddingVertical: SPACE.sm },
  untitled: { paddingTop: SPACE.lg },
  content: {
    gap: SPACE.xl,
    paddingBottom: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  listTop: { paddingBottom: SPACE.md, paddingTop: SPACE.sm },
  listEnd: { paddingBottom: SPACE.xl, paddingTop: SPACE.md },
  spinner: {
    backgroundColor: colours.sunken,
    borderRadius: RADIUS.pill,
    bottom: SPACE.md,
    padding: SPACE.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACE.md,
  },
}));
