import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Screen } from '@shared/kit/Screen';

import { TabSection } from '../components/TabSection';
import { useUnsentItems } from '../services/writes';
import { TAB } from '../wording';

export function IntrosScreen() {
  const navigation = useNavigation();
  const make = (
    <Button
      kind="secondary"
      compact
      icon="add"
      label={TAB.make}
      onPress={() => navigation.navigate('MakeIntro')}
    />
  );
  return (
    <Screen title={TAB.title} actions={make}>
      <TabSection section="requests" />
      <TabSection section="asks" />
      <TabSection section="intros" />
      <TabSection section="sent" unsent={useUnsentItems()} />
    </Screen>
  );
}
