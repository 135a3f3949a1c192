import type { SignalKind } from '@intro-network/contracts/signals';
import { type PropsWithChildren, useState } from 'react';

import { Icon } from '@shared/kit/Icon';
import { Row, Stack } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';

import { EXAMPLES, WORDS } from '../wording';

interface Props extends PropsWithChildren {
  kind: SignalKind;
  openAtFirst: boolean;
}

/** A few well-written signals, behind a button. Children share that button's row. */
export function SignalExamples({ kind, openAtFirst, children }: Props) {
  const [open, setOpen] = useState(openAtFirst);
  return (
    <Stack gap="sm">
      <Row spread top>
        {children}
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
      </Row>
      {open &&
        EXAMPLES[kind].map(example => (
          <Words key={example} variant="label" tone="quiet">
            {`“${example}”`}
          </Words>
        ))}
    </Stack>
  );
}
