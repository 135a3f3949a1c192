/** The colours of the app and the admin. LOOK.md says what each role is for. */
const light = {
  ground: '#FFFFFF',
  sunken: '#F1F5F9',
  raised: '#FFFFFF',
  text: '#0F172A',
  quiet: '#334155',
  action: '#972C0D',
  onAction: '#FFFFFF',
  accent: '#DC582A',
  tint: '#FFF4ED',
  border: '#64748B',
  divider: '#E2E8F0',
  scrim: '#02061799',
  workingOn: '#0C4A6E',
  workingOnGround: '#F0F9FF',
  needNow: '#972C0D',
  needNowGround: '#FFF4ED',
  openTo: '#064E3B',
  openToGround: '#ECFDF5',
  success: '#064E3B',
  successGround: '#ECFDF5',
  premium: '#5B21B6',
  premiumGround: '#F5F3FF',
  error: '#991B1B',
  errorGround: '#FEF2F2',
  highlight: '#FDE68A',
  onHighlight: '#0F172A',
};

export type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  ...light,
  ground: '#020617',
  sunken: '#0F172A',
  raised: '#1E293B',
  text: '#F8FAFC',
  quiet: '#CBD5E1',
  action: '#FFAB7A',
  onAction: '#020617',
  accent: '#FF7A3D',
  tint: '#3D2014',
  border: '#94A3B8',
  divider: '#334155',
  scrim: '#000000B3',
  workingOn: '#7DD3FC',
  workingOnGround: '#0A2236',
  needNow: '#FFAB7A',
  needNowGround: '#2D1812',
  openTo: '#6EE7B7',
  openToGround: '#072622',
  success: '#6EE7B7',
  successGround: '#072622',
  premium: '#C4B5FD',
  premiumGround: '#1F1940',
  error: '#FCA5A5',
  errorGround: '#35121C',
};

const lightContrast: Palette = {
  ...light,
  text: '#000000',
  quiet: '#000000',
  action: '#5F1A05',
  needNow: '#5F1A05',
  workingOn: '#082F49',
  openTo: '#022C22',
  success: '#022C22',
  premium: '#2E1065',
  error: '#5C0F0F',
  border: '#000000',
  divider: '#475569',
};

const darkContrast: Palette = {
  ...dark,
  ground: '#000000',
  text: '#FFFFFF',
  quiet: '#FFFFFF',
  action: '#FFD5BB',
  needNow: '#FFD5BB',
  workingOn: '#BAE6FD',
  openTo: '#A7F3D0',
  success: '#A7F3D0',
  premium: '#DDD6FE',
  error: '#FECACA',
  border: '#FFFFFF',
  divider: '#94A3B8',
};

export const PALETTES = { light, dark, lightContrast, darkContrast };

/** Grounds that any tone may stand on. */
export const PLAIN_GROUNDS = ['ground', 'sunken', 'raised', 'tint'] as const;

/** Tones that have a tinted ground of their own, named with the suffix `Ground`. */
export const TINTED_TONES = [
  'workingOn',
  'needNow',
  'openTo',
  'success',
  'premium',
  'error',
] as const;

export type TintedTone = (typeof TINTED_TONES)[number];
export type Tone = TintedTone | 'text' | 'quiet' | 'action' | 'onAction';

/** A scanner needs a pass dark on white, whatever the theme. */
export const PASS_COLOURS = { ink: '#000000', paper: '#FFFFFF' } as const;
