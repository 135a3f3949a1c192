import type { EventListing } from '@intro-network/contracts/events';

import { Row } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';

import { useGoing } from '../services/rsvps';
import { EVENT } from '../wording';

/** Where I stand with an event. */
export function EventMarks({ event }: { event: EventListing }) {
  const going = useGoing(event);
  const { status, rsvp, hosting, isHostEvent } = event;
  if (status === 'cancelled')
    return <Mark icon="close-circle" tone="error" label={EVENT.cancelled} />;
  if (!going && !isHostEvent) return null;

  const standing = rsvp?.status === 'checkedIn' ? EVENT.checkedIn : EVENT.going;
  return (
    <Row>
      {going && <Mark icon="checkmark-circle" tone="success" label={standing} />}
      {going && rsvp?.moved && <Mark icon="alert-circle" tone="needNow" label={EVENT.moved} />}
      {hosting && <Mark icon="key-outline" tone="workingOn" label={EVENT.hosting} />}
      {!going && !hosting && <Mark icon="qr-code-outline" tone="quiet" label={EVENT.hostEvent} />}
    </Row>
  );
}
