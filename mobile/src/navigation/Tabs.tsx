import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { OFF_STAGE } from '@core/device/offStage';
import { Placement } from '@shared/kit/Screen';
import { CrashGuard } from '@shared/status/CrashGuard';

import { screenOf } from './features';
import { TAB_NAMES } from './routeList';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator();

function TabPage({ children }: PropsWithChildren) {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <View style={[styles.page, !chosen && OFF_STAGE]}>
      <Placement value="tab">
        <CrashGuard>{children}</CrashGuard>
      </Placement>
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={props => <TabStrip {...props} />}>
      {TAB_NAMES.map(name => (
        <Tab.Screen key={name} name={name} component={screenOf(name)} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
