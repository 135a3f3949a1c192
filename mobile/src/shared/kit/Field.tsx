import { countCharacters } from '@intro-network/contracts/text';
import {
  createContext,
  type ElementType,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useId,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { speak } from '@core/device/speak';
import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { runsRightToLeft } from './direction';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Words } from './Words';

/** A sheet swaps in an input that moves it clear of the keyboard. */
export const InputKind = createContext<ElementType>(TextInput);

interface FrameProps {
  label: string;
  /** Shown above the input, where it stays while typing. Use it instead of a placeholder. */
  hint?: string;
  error?: string;
  /** Shows the label to screen readers only, when something just above already says it. */
  labelHidden?: boolean;
}

/** A control's label, hint and error. */
export function FieldFrame(
  props: PropsWithChildren<FrameProps & { id?: string; counter?: ReactNode }>,
) {
  const ownId = useId();
  const { label, hint, error, labelHidden, id = ownId, counter, children } = props;
  // A phone's screen reader does not read an alert by itself.
  useEffect(() => {
    if (error) speak(error);
  }, [error]);

  return (
    <Stack gap="xs">
      {!labelHidden && (
        <Words variant="label" strong>
          {label}
        </Words>
      )}
      {hint && (
        <Words id={`${id}-hint`} variant="label" tone="quiet">
          {hint}
        </Words>
      )}
      {children}
      {(error || counter) && (
        <Row overflow="stack" top>
          {error && (
            <Row id={`${id}-error`} role="alert" gap="xs" overflow="stack" grow>
              <Icon name="alert-circle" tone="error" />
              <Words variant="label" tone="error">
                {error}
              </Words>
            </Row>
          )}
          {counter}
        </Row>
      )}
    </Stack>
  );
}

export interface FieldProps extends FrameProps, Omit<TextInputProps, 'multiline' | 'style'> {
  value: string;
  /** Shows a live count of characters, made as the server makes it. Typing is never cut off. */
  limit?: number;
  /**
   * `line` scrolls sideways (addresses, passwords, searches). `wrap` grows with its text and submits
   * on Enter. `paragraph` takes line breaks.
   */
  shape?: 'line' | 'wrap' | 'paragraph';
  /** The height to start with, in lines. */
  lines?: number;
  /** The most that it grows to, in lines, for a field pinned to the screen. Then it scrolls. */
  maxLines?: number;
  /** Inside the box, before and after the input. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const {
    label,
    hint,
    error,
    labelHidden,
    limit,
    shape = 'wrap',
    leading,
    trailing,
    ...rest
  } = props;
  const { lines = shape === 'paragraph' ? 3 : 1, maxLines, ...input } = rest;
  const Input = use(InputKind);
  const id = useId();
  const styles = useStyles();
  const { colours, type } = useLook();
  const left = limit === undefined ? undefined : limit - countCharacters(input.value);

  const counter = left !== undefined && (
    <Words
      variant="label"
      tone={left < 0 ? 'error' : 'quiet'}
      strong={left < 0}
      style={styles.counter}>
      {COMMON.charactersLeft(left)}
    </Words>
  );

  return (
    <FieldFrame {...{ label, hint, error, labelHidden, id, counter }}>
      <View style={[styles.box, error ? styles.invalid : null]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={[hint && `${id}-hint`, error && `${id}-error`]
            .filter(Boolean)
            .join(' ')}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={colours.quiet}
          multiline={shape !== 'line'}
          scrollEnabled={shape === 'line' || maxLines !== undefined}
          blurOnSubmit={shape !== 'paragraph'}
          {...input}
          style={[
            styles.input,
            shape !== 'line' && {
              minHeight: lines * type.body.lineHeight + 24,
              maxHeight: maxLines && maxLines * type.body.lineHeight + 24,
              lineHeight: type.body.lineHeight,
            },
            runsRightToLeft(input.value) && styles.rightToLeft,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
