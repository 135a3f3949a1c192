import { StyleSheet } from 'react-native';

import { SPACE } from '@theme/tokens';

export const styles = StyleSheet.create({ row: { gap: SPACE.sm, padding: SPACE.lg } });
