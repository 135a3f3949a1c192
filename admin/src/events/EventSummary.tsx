import type { CuratedEvent } from '@intro-network/contracts/eventCuration';
import { describeTimes } from '@intro-network/contracts/eventTimes';
import { deviceZone } from '@intro-network/contracts/timeZones';

import { dayOf, nameOf } from '../core/wording';

export function EventSummary({ event }: { event: CuratedEvent }) {
  const { there, here } = describeTimes(event, deviceZone());
  const facts = [
    event.submittedBy && `Submitted by ${nameOf(event.submittedBy)} on ${dayOf(event.createdAt)}`,
    event.going > 0 && `${event.going} going`,
    event.checkedIn > 0 && `${event.checkedIn} checked in`,
    event.isHostEvent && `Hosts: ${event.hosts.map(nameOf).join(', ') || 'none chosen yet'}`,
  ].filter(Boolean);

  return (
    <>
      <div className="row">
        <h2>{event.title}</h2>
        {event.isHostEvent && <span className="badge">Host event</span>}
      </div>
      <div>
        <p>{there}</p>
        {here && <p className="quiet">{here}</p>}
        <p>{event.venue}</p>
      </div>
      {event.description && <p className="written">{event.description}</p>}
      {event.url && (
        <p>
          <a href={event.url} target="_blank" rel="noreferrer">
            {event.url}
          </a>
        </p>
      )}
      {event.rejectionReason && (
        <blockquote className="written">Rejected: {event.rejectionReason}</blockquote>
      )}
      {facts.length > 0 && <p className="quiet">{facts.join(' · ')}</p>}
    </>
  );
}
