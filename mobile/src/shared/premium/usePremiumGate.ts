import { useNavigation } from '@react-navigation/native';

import { problemOf } from '@core/api/http';

import { isPremiumNow, rememberEntitlement } from './standing';

type Action = () => unknown;

/**
 * Runs an action for a Premium member. Anyone else is shown the paywall, and the action runs when
 * they come back with Premium. Return the gate's result from a `Button`'s `onPress`.
 */
export function usePremiumGate(): (action: Action) => unknown {
  const navigation = useNavigation();

  async function boughtAtPaywall() {
    await new Promise<void>(resolve => {
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        resolve();
      });
      navigation.navigate('Paywall');
    });
    return isPremiumNow();
  }

  return async function gate(action: Action): Promise<void> {
    if (!isPremiumNow() && !(await boughtAtPaywall())) return;
    try {
      await action();
    } catch (fault) {
      if (problemOf(fault).code !== 'premium_required') throw fault;
      // Premium has ended since the app last heard.
      rememberEntitlement({ active: false, endsAt: null });
      await gate(action);
    }
  };
}
