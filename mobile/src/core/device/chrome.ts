import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ReadingChoices } from '@theme/reading';
import type { Theme } from '@theme/theme';

/** Makes what the system draws (keyboard, pickers, the window behind the app) match the theme. */
export function paintChrome({ colours }: Theme, scheme: ReadingChoices['scheme']) {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  void setBackgroundColorAsync(colours.ground);
}
