import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_SIZE } from '@theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, dimmed while held, worked by keyboard. */
export function Tappable({ role = 'button', style, ...props }: TappableProps) {
  // In a browser only buttons answer the space bar by themselves.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault: () => void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      props.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_SIZE.target,
    minWidth: MIN_SIZE.target,
  },
  pressed: { opacity: 0.7 },
});
