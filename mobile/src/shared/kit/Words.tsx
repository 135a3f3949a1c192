import type { Tone } from '@intro-network/contracts/palette';
import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Variant } from '@theme/theme';

import { runsRightToLeft } from './direction';
import { useStyles, useTones, useVariants } from './Words.styles';

export interface WordsProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
  /** Makes it a heading of this level. Titles are level 1 and headings 2 without it. */
  level?: 1 | 2 | 3;
  /** The text that sets the direction, when the children are not one string. */
  plainText?: string;
}

const HEADING_LEVEL: Partial<Record<Variant, number>> = { title: 1, heading: 2 };

/** All text goes through this, so that it follows the system's and the member's reading settings. */
export const Words = memo(function Words(props: WordsProps) {
  const { variant = 'body', tone = 'text', strong, centred, plainText, style, ...rest } = props;
  const { level = HEADING_LEVEL[variant], ...textProps } = rest;
  const styles = useStyles();
  const variants = useVariants();
  const tones = useTones();
  const text = plainText ?? (typeof props.children === 'string' ? props.children : '');

  return (
    <Text
      // The theme has applied the system's size already.
      allowFontScaling={false}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...textProps}
      style={[
        styles.wrapping,
        variants[variant],
        tones[tone],
        strong && styles.strong,
        runsRightToLeft(text) ? styles.rightToLeft : styles.leftToRight,
        centred && styles.centred,
        style,
      ]}
    />
  );
});

/** A run inside `Words`, which keeps its size and direction. */
export function Span({
  look,
  style,
  ...props
}: TextProps & { look: 'strong' | 'link' | 'marked' }) {
  return <Text allowFontScaling={false} {...props} style={[useStyles()[look], style]} />;
}
