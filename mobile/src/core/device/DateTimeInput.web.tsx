import type { CSSProperties } from 'react';

import { MIN_SIZE, RADIUS, SPACE } from '@theme/tokens';

import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({ part, label, value, onChange, theme }: DateTimeInputProps) {
  const { colours, type, width } = theme;
  // A browser's date input cannot wrap, so its text is as large as the column allows.
  const size = Math.min(type.body.fontSize, width / 10);
  const style: CSSProperties = {
    background: colours.ground,
    border: `1px solid ${colours.border}`,
    borderRadius: RADIUS.field,
    boxSizing: 'border-box',
    color: colours.text,
    flexGrow: 1,
    font: `${type.body.fontWeight ?? ''} ${size}px ${type.body.fontFamily ?? 'system-ui'}`,
    maxWidth: '100%',
    minHeight: MIN_SIZE.button,
    padding: SPACE.md,
  };
  return (
    <input
      type={part}
      aria-label={label}
      value={value}
      style={style}
      onChange={event => onChange(event.target.value)}
    />
  );
}
