import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { loadCache, queryClient } from '@core/api/cache';
import { KeyboardRoot } from '@core/device/keyboard';
import { loadStores } from '@core/storage/keptStore';
import { Overlays } from '@shared/kit/Overlays';
import { ThemeRoot } from '@shared/kit/ThemeRoot';

import { Shell } from './navigation/Shell';

export function App() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.all([loadStores(), loadCache()]).then(() => setRestored(true));
  }, []);
  if (!restored) return null;

  return (
    <SafeAreaProvider>
      <KeyboardRoot>
        <QueryClientProvider client={queryClient}>
          <ThemeRoot>
            <Shell />
            <Overlays />
          </ThemeRoot>
        </QueryClientProvider>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}
