import { useNavigation } from '@react-navigation/native';

import { SwitchRow } from '@shared/kit/Rows';
import { showFailure } from '@shared/kit/toasts';
import { useFromClock } from '@shared/time/useFromClock';

import { clockTime, timeLeft } from '../endTimes';
import { setAvailableUntil, useAvailableUntil } from '../services/availability';
import { WORDS } from '../wording';

/** The countdown is the switch's description, not its name, so a screen reader does not repeat it. */
export function NetworkingSwitch() {
  const navigation = useNavigation();
  const until = useAvailableUntil();
  const countdown = useFromClock(now => {
    const left = until && timeLeft(until, now);
    return left ? WORDS.countdown(left, clockTime(until)) : '';
  });

  function turn(on: boolean) {
    if (on) navigation.navigate('NetworkingMode');
    else setAvailableUntil(null).catch(showFailure);
  }

  return (
    <SwitchRow
      label={WORDS.title}
      detail={countdown || WORDS.whenOff}
      on={countdown !== ''}
      onChange={turn}
    />
  );
}
