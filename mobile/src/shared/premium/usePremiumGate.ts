import { useNavigation } from '@react-navigation/native';

import { useMe } from '@core/session/me';

/** Runs an action for a Premium member, and shows anyone else the paywall. */
export function usePremiumGate() {
  const navigation = useNavigation();
  const { isPremium } = useMe();
  return (action: () => unknown) => (isPremium ? action() : navigation.navigate('Paywall'));
}
