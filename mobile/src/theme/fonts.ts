import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, type TextStyle } from 'react-native';

import type { Typeface } from './reading';

export type Weight = 400 | 600 | 700;

/** Each weight is a family of its own, named by typeface and weight. */
export const FONT_FILES: Record<Typeface, Record<string, number>> = {
  inter: { inter400: Inter_400Regular, inter600: Inter_600SemiBold, inter700: Inter_700Bold },
  atkinson: {
    atkinson400: AtkinsonHyperlegibleNext_400Regular,
    atkinson600: AtkinsonHyperlegibleNext_600SemiBold,
    atkinson700: AtkinsonHyperlegibleNext_700Bold,
  },
  system: {},
};

/** A phone finds letters that a font lacks by itself; a browser must be told where to look. */
const FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export function fontOf(typeface: Typeface, weight: Weight): TextStyle {
  return typeface === 'system'
    ? { fontWeight: weight }
    : { fontFamily: `${typeface}${weight}${FALLBACK}` };
}
