import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@intro-network/contracts/palette';
import { type ComponentProps, memo } from 'react';

import { useLook } from '@theme/look';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  maxScale?: number;
}

/** Grows with the text. It is never read out, so words must stand beside it. */
export const Icon = memo(function Icon({ name, tone = 'quiet', size = 20, maxScale = 2.5 }: Props) {
  const { colours, scale } = useLook();
  const grown = Math.round(size * Math.min(scale, maxScale));
  return (
    <Ionicons name={name} color={colours[tone]} size={grown} allowFontScaling={false} aria-hidden />
  );
});

export const ICON_FONT = Ionicons.font;
