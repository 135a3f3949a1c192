import type { BlockedMember } from '@intro-network/contracts/safety';

import { Button } from '@shared/kit/Button';
import { confirm } from '@shared/kit/confirm';
import { Row, Stack } from '@shared/kit/Layout';
import { MemberHeader } from '@shared/members/MemberHeader';

import { unblockSubject } from '../services/safetyWrites';
import { WORDS } from '../wording';
import { useStyles } from './BlockedRow.styles';

export function BlockedRow({ member }: { member: BlockedMember }) {
  async function askThenUnblock() {
    const title = WORDS.unblockQuestion(member.name);
    if (await confirm({ title, message: WORDS.unblockEffect, action: WORDS.unblock })) {
      await unblockSubject(member);
    }
  }

  return (
    <Row overflow="stack" gap="md" style={useStyles().row}>
      <Stack grow>
        <MemberHeader
          member={{ ...member, photoUrl: null, headline: WORDS.blockedOn(member.blockedAt) }}
        />
      </Stack>
      <Button
        kind="secondary"
        compact
        label={WORDS.unblock}
        name={WORDS.unblockName(member.name)}
        onPress={askThenUnblock}
      />
    </Row>
  );
}
