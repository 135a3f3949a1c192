import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(() => ({ top: { paddingTop: SPACE.lg } }));
