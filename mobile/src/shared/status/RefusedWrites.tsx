import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';

import { comparisonOf, retryRefused } from '@core/queue/queuedWrite';
import { discardRefused, type RefusedWrite, useQueue } from '@core/queue/store';

import { Button } from '../kit/Button';
import { Card, Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { showDone } from '../kit/toasts';
import { Words } from '../kit/Words';
import { COMMON } from '../wording';

const copy = (text: string) => setStringAsync(text).then(() => showDone(COMMON.copied));

function NextStep({ write, onLeave }: { write: RefusedWrite; onLeave: () => void }) {
  const compare = comparisonOf(write);
  function press() {
    if (!compare) return retryRefused(write);
    onLeave();
    compare();
  }
  const label = compare ? COMMON.chooseText : COMMON.tryAgain;
  return <Button kind="secondary" compact label={label} onPress={press} />;
}

/** Each refused write with the server's message and the member's text, until they deal with it. */
export function RefusedWrites({ onClose }: { onClose: () => void }) {
  const refused = useQueue(queue => queue.refused);
  useEffect(() => {
    if (refused.length === 0) onClose();
  }, [refused, onClose]);

  return (
    <Sheet title={COMMON.notSentTitle} onClose={onClose}>
      {refused.map(write => (
        <Card key={write.key} gap="sm">
          <Words strong level={3}>
            {write.label}
          </Words>
          <Words tone="error">{write.problem.message}</Words>
          {write.text ? <Words selectable>{write.text}</Words> : null}
          <Row>
            <NextStep write={write} onLeave={onClose} />
            {write.text ? (
              <Button
                kind="secondary"
                compact
                label={COMMON.copyText}
                onPress={() => copy(write.text ?? '')}
              />
            ) : null}
            <Button
              kind="danger"
              compact
              label={COMMON.discard}
              onPress={() => discardRefused(write.key)}
            />
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
