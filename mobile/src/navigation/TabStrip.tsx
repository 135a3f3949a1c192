import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import type { TabName } from '@core/routes';
import { Icon } from '@shared/kit/Icon';
import { Dot } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { COMMON } from '@shared/wording';
import { useLook } from '@theme/look';

import { featureOf } from './features';
import { ROUTES, TAB_NAMES } from './routeList';
import { useStyles } from './TabStrip.styles';

const ICONS = {
  Home: 'home',
  Directory: 'people',
  Intros: 'git-merge',
  Messages: 'chatbubbles',
  Events: 'calendar',
} as const;

/** The five labels side by side, in multiples of their font size, and the padding between them. */
const LABELS_WIDTH = { ems: 20, padding: 30 };

const never = () => false;

function TabButton({
  name,
  chosen,
  onPress,
}: {
  name: TabName;
  chosen: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { useDot = never } = featureOf(name);
  const isNew = useDot();
  const label = ROUTES[name]?.title ?? name;
  const tone = chosen ? 'action' : 'quiet';

  return (
    <Tappable
      role="tab"
      aria-selected={chosen}
      aria-label={isNew ? COMMON.somethingNew(label) : label}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.pill, chosen && styles.chosen]}>
        <Icon
          name={chosen ? ICONS[name] : `${ICONS[name]}-outline`}
          tone={tone}
          size={22}
          maxScale={1.25}
        />
        {isNew && <Dot style={styles.dot} />}
      </View>
      <Words variant="tab" tone={tone} strong={chosen} centred>
        {label}
      </Words>
    </Tappable>
  );
}

/** Every label stays whole: when five no longer fit across, the bar takes two rows. */
export function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { type, width } = useLook();
  const fits = type.tab.fontSize * LABELS_WIDTH.ems + LABELS_WIDTH.padding <= width;
  const rows = fits ? [TAB_NAMES] : [TAB_NAMES.slice(0, 3), TAB_NAMES.slice(3)];

  function press(name: TabName) {
    const target = state.routes.find(route => route.name === name)?.key;
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    });
    if (!defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist">
        {rows.map(names => (
          <View key={names[0]} style={styles.row}>
            {names.map(name => (
              <TabButton
                key={name}
                name={name}
                chosen={state.routes[state.index]?.name === name}
                onPress={() => press(name)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
