import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useReach } from '@core/api/http';
import { speak } from '@core/device/speak';
import { useQueue } from '@core/queue/store';
import { useUnsaved } from '@core/storage/keptStore';

import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { COMMON } from '../wording';
import { RefusedWrites } from './RefusedWrites';
import { useStyles } from './StatusStrip.styles';

function useConnectionMessage() {
  const reachable = useReach(reach => reach.reachable);
  const waiting = useQueue(queue => queue.waiting.length > 0);
  const deviceFull = useUnsaved(unsaved => Object.values(unsaved).includes(true));
  if (deviceFull) return COMMON.deviceFull;
  if (reachable) return undefined;
  return waiting ? COMMON.willSend : COMMON.offline;
}

/** Above every screen: whether writes are waiting, and whether any was refused. */
export function StatusStrip() {
  const styles = useStyles();
  const message = useConnectionMessage();
  const lastRefusal = useQueue(({ refused }) => refused.at(-1)?.problem.message);
  const [reviewing, setReviewing] = useState(false);
  useEffect(() => {
    const words = lastRefusal ?? message;
    if (words) speak(words);
  }, [lastRefusal, message]);

  return (
    <View role="status">
      {message && (
        <Words variant="label" strong centred style={styles.offline}>
          {message}
        </Words>
      )}
      {lastRefusal && (
        <Row spread style={styles.refused}>
          <Words variant="label" tone="error" strong>
            {COMMON.someNotSent}
          </Words>
          <Button kind="plain" compact label={COMMON.review} onPress={() => setReviewing(true)} />
        </Row>
      )}
      {reviewing && <RefusedWrites onClose={() => setReviewing(false)} />}
    </View>
  );
}
