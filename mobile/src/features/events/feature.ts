import type { Feature } from '@core/routes';

import { PassKeeper } from './components/PassKeeper';
import type { eventsRoutes } from './routes';
import { DoorScreen } from './screens/DoorScreen';
import { EventScreen } from './screens/EventScreen';
import { GuestListScreen } from './screens/GuestListScreen';
import { PassScreen } from './screens/PassScreen';
import { RoomScreen } from './screens/RoomScreen';
import { SubmissionsScreen } from './screens/SubmissionsScreen';
import { SubmitEventScreen } from './screens/SubmitEventScreen';
import { WhatsOnScreen } from './screens/WhatsOnScreen';
import { useUnseenChanges } from './stores/passes';

export const eventsFeature: Feature<typeof eventsRoutes> = {
  screens: {
    Events: WhatsOnScreen,
    Event: EventScreen,
    Pass: PassScreen,
    Door: DoorScreen,
    GuestList: GuestListScreen,
    Room: RoomScreen,
    SubmitEvent: SubmitEventScreen,
    Submissions: SubmissionsScreen,
  },
  useDot: () => useUnseenChanges().length > 0,
  Background: PassKeeper,
};
