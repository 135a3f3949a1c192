import type { Signal, SignalKind } from '@intro-network/contracts/signals';

import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { AUDIENCE_LABELS } from '@shared/signals/wording';

import { WORDS } from '../wording';

interface Props {
  kind: SignalKind;
  theirs: Signal;
  keepTheirs: () => void;
  keepMine: () => void;
}

/** Sets what another device saved under what was typed here, for the member to choose. */
export function SignalClash({ kind, theirs, keepTheirs, keepMine }: Props) {
  const choices = [
    [WORDS.keepMine, keepMine],
    [WORDS.keepTheirs, keepTheirs],
  ] as const;
  return (
    <Notice tone="error" message={WORDS.clash}>
      <Stack gap="sm" grow>
        <Words variant="label" strong>
          {WORDS.theirs(AUDIENCE_LABELS[theirs.audience])}
        </Words>
        <Words selectable>{theirs.text}</Words>
        <Row>
          {choices.map(([label, choose]) => (
            <Button
              key={label}
              kind="secondary"
              compact
              label={label}
              name={WORDS.about(label, kind)}
              onPress={choose}
            />
          ))}
        </Row>
      </Stack>
    </Notice>
  );
}
