import type { ReactNode } from 'react';

import type { Theme } from '@theme/theme';

export interface DateTimeInputProps {
  part: 'date' | 'time';
  label: string;
  /** Shown while nothing is chosen. */
  prompt: string;
  /** `2030-07-01` or `18:00`, or empty. */
  value: string;
  onChange: (value: string) => void;
  theme: Theme;
  /** Draws the button that opens a phone's picker. */
  opener: (label: string, name: string, open: () => void) => ReactNode;
}
