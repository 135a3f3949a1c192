import { Screen } from '@shared/kit/Screen';

import { AccountRows } from '../components/AccountRows';
import { WORDS } from '../wording';

export function SuspendedScreen() {
  return (
    <Screen title={WORDS.suspendedTitle} lead={WORDS.suspended}>
      <AccountRows />
    </Screen>
  );
}
