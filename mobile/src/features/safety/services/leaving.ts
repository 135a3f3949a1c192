import { StackActions } from '@react-navigation/native';

import { navigator } from '@core/routes';

/** After a block, the screens beneath are about someone who can no longer be seen. */
export function returnToTabs() {
  navigator.dispatch(StackActions.popTo('Tabs', undefined, { merge: true }));
}
