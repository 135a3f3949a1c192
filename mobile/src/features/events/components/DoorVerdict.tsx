import { doorApi } from '@intro-network/contracts/events';
import { format } from 'date-fns/format';
import { type PropsWithChildren, useEffect } from 'react';

import { useRead } from '@core/api/reads';
import { speak } from '@core/device/speak';
import { Button } from '@shared/kit/Button';
import { Icon, type IconName } from '@shared/kit/Icon';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';
import { COMMON } from '@shared/wording';

import type { Verdict } from '../hooks/useDoor';
import { DOOR } from '../wording';

interface AnswerProps {
  tone?: 'success' | 'error';
  icon: IconName;
  headline: string;
  detail?: string;
}

function Answer({ tone, icon, headline, detail, children }: PropsWithChildren<AnswerProps>) {
  useEffect(() => {
    if (tone) speak([headline, detail].filter(Boolean).join('. '));
  }, [tone, headline, detail]);

  return (
    <Card tone={tone}>
      <Row overflow="stack" gap="md">
        <Icon name={icon} tone={tone} size={48} maxScale={1.5} />
        <Stack gap="none" grow>
          <Words variant="signal" strong={Boolean(tone)} tone={tone}>
            {headline}
          </Words>
          {detail && <Words>{detail}</Words>}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

/** A refusal. For a second scan it adds whose pass this is, and when they came in. */
function Refused({
  eventId,
  message,
  memberId = '',
}: {
  eventId: string;
  message: string;
  memberId?: string;
}) {
  const { data: guest } = useRead(
    doorApi.guest,
    { params: { id: eventId, memberId } },
    { enabled: memberId !== '', fleeting: true },
  );
  const detail = guest?.checkedInAt
    ? DOOR.earlier(guest.name, format(guest.checkedInAt, 'HH:mm'))
    : undefined;
  return <Answer tone="error" icon="close-circle" headline={message} detail={detail} />;
}

export function DoorVerdict({ eventId, verdict }: { eventId: string; verdict: Verdict }) {
  switch (verdict.is) {
    case 'ready':
      return <Answer icon="scan" headline={DOOR.ready} />;
    case 'checking':
      return <Answer icon="hourglass-outline" headline={DOOR.checking} />;
    case 'admitted':
      return (
        <Answer
          tone="success"
          icon="checkmark-circle"
          headline={verdict.guest?.name ?? DOOR.hiddenGuest}
          detail={DOOR.checkedIn}
        />
      );
    case 'refused':
      return (
        <Refused
          eventId={eventId}
          message={verdict.problem.message}
          memberId={verdict.problem.id}
        />
      );
    case 'unanswered':
      return (
        <Answer
          tone="error"
          icon="cloud-offline"
          headline={DOOR.noNetwork}
          detail={DOOR.notChecked}>
          <Button compact label={COMMON.tryAgain} onPress={verdict.retry} />
        </Answer>
      );
  }
}
