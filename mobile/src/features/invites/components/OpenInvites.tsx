import { type Invite, invitesApi } from '@intro-network/contracts/invites';
import { format } from 'date-fns/format';

import { useRead } from '@core/api/reads';
import { HAS_SHARE_SHEET } from '@core/device/shareLink';
import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Loaded } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';

import { askToRevoke, passOn } from '../services/invites';
import { WORDS } from '../wording';

const PASS_ON = HAS_SHARE_SHEET ? WORDS.share : WORDS.copy;

function InviteCard({ invite }: { invite: Invite }) {
  const { name } = useMe();
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Words strong>{invite.contact}</Words>
        <Words variant="label" tone="quiet" selectable>
          {invite.link}
        </Words>
        <Words variant="label" tone="quiet">
          {WORDS.expires(format(invite.expiresAt, 'd MMMM'))}
        </Words>
      </Stack>
      <Row>
        <Button
          kind="secondary"
          compact
          label={PASS_ON}
          name={`${PASS_ON}: ${invite.contact}`}
          onPress={() => passOn(invite, name)}
        />
        <Button
          kind="plain"
          compact
          label={WORDS.revoke}
          name={`${WORDS.revoke}: ${invite.contact}`}
          onPress={() => askToRevoke(invite)}
        />
      </Row>
    </Card>
  );
}

export function OpenInvites() {
  return (
    <Loaded read={useRead(invitesApi.list, {})}>
      {({ items }) =>
        items.length > 0 && (
          <Stack>
            <Words strong level={3}>
              {WORDS.open(items.length)}
            </Words>
            {items.map(invite => (
              <InviteCard key={invite.id} invite={invite} />
            ))}
          </Stack>
        )
      }
    </Loaded>
  );
}
