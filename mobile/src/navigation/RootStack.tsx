import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useReducedMotion } from '@core/device/motion';
import { navigator, type Stage } from '@core/routes';
import { Placement } from '@shared/kit/Screen';
import { CrashGuard } from '@shared/status/CrashGuard';
import { COMMON } from '@shared/wording';
import { useLook } from '@theme/look';

import { screenOf } from './features';
import { LINKING } from './linking';
import { FIRST_ROUTE, ROUTES, stackRoutesOf } from './routeList';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const documentTitle = {
  formatter: (_: unknown, route?: { name: string }) =>
    [ROUTES[route?.name ?? '']?.title, COMMON.appName].filter(Boolean).join(' · '),
};

export function RootStack({ stage, memberId }: { stage: Stage; memberId?: string }) {
  const { colours, dark } = useLook();
  const animation = useReducedMotion() ? 'none' : 'default';
  const first = FIRST_ROUTE[stage];
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.ground } };
  }, [colours, dark]);

  return (
    <NavigationContainer
      ref={navigator}
      linking={LINKING}
      theme={theme}
      documentTitle={documentTitle}>
      <Stack.Navigator
        // A link opened before signing in is followed afterwards.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, children }) => (
          <Placement value={route.name === first ? 'first' : 'pushed'}>
            <CrashGuard>{children}</CrashGuard>
          </Placement>
        )}>
        {stackRoutesOf(stage).map(name => (
          <Stack.Screen
            key={name}
            name={name}
            // A reset link or another tab can change the member, whose screens hold their data.
            navigationKey={`${stage} ${memberId}`}
            component={name === 'Tabs' ? Tabs : screenOf(name)}
            options={ROUTES[name]?.sheet && SHEET}
            // Another record is another screen, so that Back returns to this one.
            getId={({ params }) => (params as { id?: string } | undefined)?.id}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
