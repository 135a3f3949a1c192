import { needsConfirming, type Signal, type SignalKind } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { speak } from '@core/device/speak';
import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { useFromClock } from '@shared/time/useFromClock';
import { SPACE } from '@theme/tokens';

import { saveSignals } from '../services/saving';
import { WORDS } from '../wording';

/** What its author can do to keep one signal true. */
export function SignalUpkeep({ kind, signal }: { kind: SignalKind; signal: Signal }) {
  const navigation = useNavigation();
  const old = useFromClock(now => needsConfirming(signal, new Date(now)));
  if (!old && kind !== 'needNow') return null;

  function confirm() {
    saveSignals({ [kind]: { stillTrue: true } });
    speak(WORDS.confirmed);
  }

  return (
    <Stack gap="xs" style={styles.upkeep}>
      {old && <Mark icon="time-outline" tone="quiet" label={WORDS.stillTrue} />}
      <Row>
        {old && (
          <>
            <Button
              kind="secondary"
              compact
              label={WORDS.confirm}
              name={WORDS.about(WORDS.confirm, kind)}
              onPress={confirm}
            />
            <Button
              kind="secondary"
              compact
              label={WORDS.update}
              name={WORDS.about(WORDS.update, kind)}
              onPress={() => navigation.navigate('SignalEditor', { kind })}
            />
          </>
        )}
        {kind === 'needNow' && (
          <Button
            kind="secondary"
            compact
            icon="checkmark"
            label={WORDS.needMet}
            onPress={() => navigation.navigate('NeedMet')}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ upkeep: { paddingTop: SPACE.sm } });
