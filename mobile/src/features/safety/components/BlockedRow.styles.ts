import { themedStyles } from '@theme/look';
import { SPACE } from '@theme/tokens';

export const useStyles = themedStyles(() => ({ row: { padding: SPACE.lg } }));
