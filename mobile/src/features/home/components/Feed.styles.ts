import { themedStyles } from '@theme/look';
import { FLOATING_SHADOW, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours }) => ({
  top: { paddingTop: SPACE.sm },
  heading: { paddingBottom: SPACE.lg, paddingTop: SPACE.xl },
  jump: { alignSelf: 'flex-start' },
  entry: { borderBottomColor: colours.divider, borderBottomWidth: 1, paddingVertical: SPACE.lg },
  mutedRow: { paddingVertical: SPACE.md },
  day: { backgroundColor: colours.sunken, paddingVertical: SPACE.sm },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
  rule: { backgroundColor: colours.success, flexGrow: 1, height: 1 },
  lineWords: { flexShrink: 1 },
  // Leaves room for the floating button.
  foot: { paddingBottom: 3 * SPACE.xxl, paddingTop: SPACE.xl },
  floating: { left: SPACE.lg, pointerEvents: 'box-none', position: 'absolute', right: SPACE.lg },
  above: { top: SPACE.md },
  below: { alignItems: 'center', bottom: SPACE.md },
  lifted: { borderRadius: RADIUS.button, boxShadow: FLOATING_SHADOW, maxWidth: '100%' },
}));
