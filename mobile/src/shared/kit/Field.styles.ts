import { themedStyles } from '@theme/look';
import { MIN_SIZE, RADIUS, SPACE } from '@theme/tokens';

export const useStyles = themedStyles(({ colours, type }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colours.ground,
    borderColor: colours.border,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
  },
  invalid: { borderColor: colours.error, borderWidth: 2 },
  leading: { paddingLeft: SPACE.md },
  input: {
    ...type.body,
    // iOS sets a one-line input's text too low when it has a line height.
    lineHeight: undefined,
    borderRadius: RADIUS.field,
    color: colours.text,
    flex: 1,
    minHeight: MIN_SIZE.button,
    minWidth: 0,
    padding: SPACE.md,
    textAlignVertical: 'top',
  },
  rightToLeft: { textAlign: 'right' },
  counter: { flexShrink: 0, marginLeft: 'auto' },
}));
