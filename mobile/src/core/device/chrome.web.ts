import type { Theme } from '@theme/theme';

export function paintChrome({ colours, dark }: Theme) {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.background = colours.ground;
  style.setProperty('--focus', colours.text);
}
