import { describeTimes, type EventTimes } from '@intro-network/contracts/eventTimes';
import { deviceZone } from '@intro-network/contracts/timeZones';

import { Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';

interface Props {
  event: EventTimes & { venue: string };
  compact?: boolean;
  centred?: boolean;
}

export function WhenAndWhere({ event, compact, centred }: Props) {
  const { there, here } = describeTimes(event, deviceZone());
  const look = { variant: compact ? 'label' : 'body', centred } as const;
  return (
    <Stack gap="none">
      <Words {...look}>{there}</Words>
      {here && (
        <Words {...look} tone="quiet">
          {here}
        </Words>
      )}
      <Words {...look} tone="quiet">
        {event.venue}
      </Words>
    </Stack>
  );
}
