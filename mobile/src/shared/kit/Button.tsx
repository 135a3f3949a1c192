import type { Tone } from '@intro-network/contracts/palette';
import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLook } from '@theme/look';

import { useStyles } from './Button.styles';
import { useQuestion } from './confirm';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { showFailure } from './toasts';
import { Words } from './Words';

const TONES = {
  primary: 'onAction',
  secondary: 'action',
  plain: 'action',
  danger: 'error',
} as const;

interface Props {
  label: string;
  /** A promise makes the button busy until it settles, and its failure is shown. */
  onPress: () => unknown;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** For rows and cards: smaller words, the same target. */
  compact?: boolean;
  /** Shares its row's spare width. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It must contain the label. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  grow,
  name,
  ...state
}: Props) {
  const styles = useStyles();
  const { colours, stacked } = useLook();
  const [working, setWorking] = useState(false);
  const pressed = useRef(false);
  const busy = working || state.busy;
  // While a dialog asks, it is the member who is being waited for.
  const spinning = useQuestion(({ open }) => busy && !open);
  const tone: Tone = state.disabled ? 'quiet' : TONES[kind];

  function press() {
    if (busy || pressed.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    pressed.current = true;
    setWorking(true);
    void result.catch(showFailure).finally(() => {
      pressed.current = false;
      setWorking(false);
    });
  }

  return (
    <Tappable
      onPress={press}
      disabled={state.disabled}
      aria-busy={busy}
      aria-label={name}
      style={[
        styles.button,
        styles[kind],
        !compact && styles.full,
        grow && styles.grow,
        state.disabled && kind !== 'plain' && styles.disabled,
      ]}>
      {spinning ? (
        <ActivityIndicator color={colours[tone]} aria-hidden />
      ) : (
        // With very large text, the words need all the width.
        icon && (!stacked || kind === 'plain') && <Icon name={icon} tone={tone} />
      )}
      <Words variant={compact ? 'label' : 'body'} tone={tone} strong centred>
        {label}
      </Words>
    </Tappable>
  );
}
