export const TEXT_SIZES = [1, 1.25, 1.5, 1.75, 2] as const;
export const TYPEFACES = ['inter', 'atkinson', 'system'] as const;
export const SPACINGS = ['normal', 'relaxed', 'wide'] as const;
export const SCHEMES = ['system', 'light', 'dark'] as const;

export type Typeface = (typeof TYPEFACES)[number];

/** What a person chooses on the Reading screen. */
export interface ReadingChoices {
  size: (typeof TEXT_SIZES)[number];
  typeface: Typeface;
  spacing: (typeof SPACINGS)[number];
  scheme: (typeof SCHEMES)[number];
  bolder: boolean;
  highContrast: boolean;
}

export const USUAL_READING: ReadingChoices = {
  size: 1,
  typeface: 'inter',
  spacing: 'normal',
  scheme: 'system',
  bolder: false,
  highContrast: false,
};
