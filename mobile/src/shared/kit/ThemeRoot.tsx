import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import {
  type PropsWithChildren,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Appearance, useWindowDimensions } from 'react-native';

import { paintChrome } from '@core/device/chrome';
import { useSystemText } from '@core/device/systemText';
import { useReadingChoices } from '@core/storage/readingChoices';
import { FONT_FILES } from '@theme/fonts';
import { CurrentTheme } from '@theme/look';
import type { Typeface } from '@theme/reading';
import { buildTheme } from '@theme/theme';

import { ICON_FONT } from './Icon';

// React Native Web's own hook subscribes again at every render, and can miss a change meanwhile.
function watchScheme(changed: () => void) {
  const watch = Appearance.addChangeListener(changed);
  return () => watch.remove();
}
const systemIsDark = () => Appearance.getColorScheme() === 'dark';

/** The typeface to draw with: the chosen one once its files are in, or the system's if they fail. */
function useLoadedTypeface(chosen: Typeface) {
  const [loaded, setLoaded] = useState<Typeface>();
  useEffect(() => {
    let wanted = true;
    void loadAsync({ ...ICON_FONT, ...FONT_FILES[chosen] })
      .then(
        () => chosen,
        () => 'system' as const,
      )
      .then(typeface => wanted && setLoaded(typeface));
    return () => {
      wanted = false;
    };
  }, [chosen]);
  return loaded;
}

/** Combines the system's and the member's reading settings into the theme. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const choices = useReadingChoices();
  const typeface = useLoadedTypeface(choices.typeface);
  const { scale, bold } = useSystemText();
  const dark = useSyncExternalStore(watchScheme, systemIsDark);
  const { width } = useWindowDimensions();

  const theme = useMemo(
    () => buildTheme({ ...choices, typeface: typeface ?? 'system' }, { scale, bold, dark, width }),
    [choices, typeface, scale, bold, dark, width],
  );
  useLayoutEffect(() => paintChrome(theme, choices.scheme), [theme, choices.scheme]);

  return (
    <CurrentTheme value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {typeface && children}
    </CurrentTheme>
  );
}
