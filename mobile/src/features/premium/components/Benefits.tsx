import type { DrafterKind } from '@intro-network/contracts/premium';

import { Icon, type IconName } from '@shared/kit/Icon';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';

function Benefit({ icon, label, detail }: { icon: IconName; label: string; detail?: string }) {
  return (
    <Row overflow="stack" gap="md" top>
      <Icon name={icon} tone="premium" size={24} />
      <Stack gap="none" grow>
        <Words>{label}</Words>
        {detail && (
          <Words variant="label" tone="quiet">
            {detail}
          </Words>
        )}
      </Stack>
    </Row>
  );
}

export function Benefits({ drafter }: { drafter?: DrafterKind }) {
  const { benefits } = WORDS;
  return (
    <Card tone="premium">
      <Benefit
        icon="sparkles-outline"
        label={benefits.drafts}
        detail={benefits.draftsDetail(drafter)}
      />
      <Benefit icon="eye-outline" label={benefits.viewers} />
      <Benefit icon="star-outline" label={benefits.directory} />
      <Benefit icon="calendar-outline" label={benefits.events} />
      <Benefit icon="person-add-outline" label={benefits.requests} />
    </Card>
  );
}
