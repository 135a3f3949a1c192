import type { MemberCard } from '@intro-network/contracts/members';

import { Row, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';
import { AvailableMark } from '@shared/members/MemberHeader';

import { WORDS } from '../wording';

export function ProfileTop({ member }: { member: MemberCard }) {
  return (
    <Row overflow="stack" gap="lg">
      <Face member={member} size="large" />
      <Stack gap="xs" grow>
        <Words variant="heading" level={1}>
          {member.name}
        </Words>
        <Words tone="quiet">{member.headline}</Words>
        {member.connected && <Mark icon="link" tone="quiet" label={WORDS.connected} />}
        <AvailableMark until={member.availableUntil} />
      </Stack>
    </Row>
  );
}
