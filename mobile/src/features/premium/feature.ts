import type { Feature } from '@core/routes';

import { ExpiryWatch } from './components/ExpiryWatch';
import type { premiumRoutes } from './routes';
import { PaywallScreen } from './screens/PaywallScreen';
import { ViewersScreen } from './screens/ViewersScreen';

export const premiumFeature: Feature<typeof premiumRoutes> = {
  screens: { Paywall: PaywallScreen, Viewers: ViewersScreen },
  Background: ExpiryWatch,
};
