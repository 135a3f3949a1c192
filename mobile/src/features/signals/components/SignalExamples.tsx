import type { SignalKind } from '@intro-network/contracts/signals';
import { useState } from 'react';

import { Icon } from '@shared/kit/Icon';
import { Row, Stack } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';

import { EXAMPLES, WORDS } from '../wording';

export function SignalExamples({ kind, openAtFirst }: { kind: SignalKind; openAtFirst: boolean }) {
  const [open, setOpen] = useState(openAtFirst);
  return (
    <Stack gap="none">
      <Tappable
        aria-expanded={open}
        aria-label={WORDS.about(WORDS.examples, kind)}
        onPress={() => setOpen(!open)}>
        <Row gap="xs">
          <Words variant="label" tone="action" strong>
            {WORDS.examples}
          </Words>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" size={16} />
        </Row>
      </Tappable>
      {open &&
        EXAMPLES[kind].map(example => (
          <Words key={example} variant="label" tone="quiet">
            {`“${example}”`}
          </Words>
        ))}
    </Stack>
  );
}
