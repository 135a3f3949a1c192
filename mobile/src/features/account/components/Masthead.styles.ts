import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(() => ({ masthead: { paddingTop: SPACE.lg } }));
