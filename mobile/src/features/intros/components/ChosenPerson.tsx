import type { MemberCard } from '@intro-network/contracts/members';
import type { PropsWithChildren } from 'react';

import { Button } from '@shared/kit/Button';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';

import { MAKE } from '../wording';

export function ChosenPerson({
  member,
  onChange,
  children,
}: PropsWithChildren<{ member: MemberCard; onChange: () => void }>) {
  return (
    <Card gap="sm">
      <Row overflow="stack" gap="md">
        <Face member={member} />
        <Stack grow>
          <Words strong>{member.name}</Words>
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
