import type { MemberFace } from '@intro-network/contracts/members';
import { useState } from 'react';

import { Button } from '@shared/kit/Button';
import { Section, Stack } from '@shared/kit/Layout';
import { MemberLink } from '@shared/members/MemberHeader';

import { WORDS } from '../wording';

const SHOWN_AT_FIRST = 5;

export function Mutuals({ mutuals }: { mutuals: MemberFace[] }) {
  const [all, setAll] = useState(false);
  if (mutuals.length === 0) return null;
  const shown = all ? mutuals : mutuals.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={WORDS.mutuals}>
      <Stack gap="xs">
        {shown.map(mutual => (
          <MemberLink key={mutual.id} member={mutual} />
        ))}
      </Stack>
      {shown.length < mutuals.length && (
        <Button kind="plain" compact label={WORDS.allMutuals} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
