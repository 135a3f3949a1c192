import { useNavigation } from '@react-navigation/native';

import { useMe } from '@core/session/me';
import { LinkRow } from '@shared/kit/Rows';
import { usePremiumGate } from '@shared/premium/usePremiumGate';

import { WORDS } from '../wording';

/** It reads nothing, so it cannot hint at how many came, or who. */
export function ViewersTeaser() {
  const navigation = useNavigation();
  const gate = usePremiumGate();
  return (
    <LinkRow
      icon="eye-outline"
      label={WORDS.viewers}
      detail={useMe().isPremium ? undefined : WORDS.teaser}
      onPress={() => gate(() => navigation.navigate('Viewers'))}
    />
  );
}
