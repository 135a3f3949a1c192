import { useRoute } from '@react-navigation/native';

import { Screen } from './kit/Screen';

export function Unbuilt() {
  return <Screen title={useRoute().name} />;
}
