import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from './theme';

export const CurrentTheme = createContext<Theme | null>(null);

export function useLook(): Theme {
  const theme = use(CurrentTheme);
  if (!theme) throw new Error('ThemeRoot is missing.');
  return theme;
}

/** Makes the hook that a `.styles.ts` file exports. Styles are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useLook();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
