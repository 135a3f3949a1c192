import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(() => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  nameLine: { rowGap: 0 },
}));
