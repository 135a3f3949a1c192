import { Screen } from '@shared/kit/Screen';

import { HomeTop } from '../components/HomeTop';

export function HomeScreen() {
  return (
    <Screen>
      <HomeTop />
    </Screen>
  );
}
