export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = {
  field: 12,
  button: 14,
  card: 16,
  bubble: 18,
  sheet: 24,
  pill: 999,
} as const;

/** Minimums: whatever holds text grows with it. */
export const MIN_SIZE = { target: 48, button: 52, header: 56 } as const;

export const AVATAR_SIZE = { small: 40, medium: 56, large: 120 } as const;

export const CARD_SHADOW = '0 2px 4px rgba(31, 41, 55, 0.08)';
export const FLOATING_SHADOW = '0 6px 12px rgba(31, 41, 55, 0.24)';
