import { useNavigation } from '@react-navigation/native';

import { leaveScreen } from './routes';

/** Leaves this screen once a slow write ends, unless the member has moved on meanwhile. */
export function useLeave(leave = leaveScreen) {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leave();
  };
}
