import type { MemberCard } from '@intro-network/contracts/members';
import type { PropsWithChildren } from 'react';

import { Button } from '@shared/kit/Button';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { MemberHeader } from '@shared/members/MemberHeader';

import { MAKE } from '../wording';

export function ChosenPerson({
  member,
  onChange,
  children,
}: PropsWithChildren<{ member: MemberCard; onChange: () => void }>) {
  return (
    <Card>
      <Row overflow="stack" top>
        <Stack grow>
          <MemberHeader member={member} />
        </Stack>
        <Button
          kind="plain"
          compact
          label={MAKE.change}
          name={MAKE.changeName(member)}
          onPress={onChange}
        />
      </Row>
      {children}
    </Card>
  );
}
