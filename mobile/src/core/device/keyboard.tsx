import type { PropsWithChildren } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Scrolls the focused field, and `clearance` more for its button, above the keyboard. */
export function FormScroll({ clearance, ...props }: ScrollViewProps & { clearance: number }) {
  return <KeyboardAwareScrollView bottomOffset={clearance} {...props} />;
}

/** Shrinks to the space above the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
