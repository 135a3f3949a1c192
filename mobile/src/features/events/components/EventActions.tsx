import type { EventListing } from '@intro-network/contracts/events';
import { hasEnded, roomHasClosed } from '@intro-network/contracts/eventTimes';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { useFromClock } from '@shared/time/useFromClock';

import { sayGoing, sayNotGoing, useGoing } from '../services/rsvps';
import { EVENT } from '../wording';

/** What I can do about an event now, with the likeliest as the main button. */
export function EventActions({ event }: { event: EventListing }) {
  const navigation = useNavigation();
  const going = useGoing(event);
  const ended = useFromClock(now => hasEnded(event, new Date(now)));
  const roomClosed = useFromClock(now => roomHasClosed(event, new Date(now)));
  const { id, status, hosting, isHostEvent, rsvp } = event;
  if (status === 'cancelled') return <Notice tone="error" message={EVENT.isCancelled} />;

  const checkedIn = going && rsvp?.status === 'checkedIn';
  const open = (screen: 'Door' | 'Room' | 'Pass') => () => navigation.navigate(screen, { id });
  const offers = [
    hosting && !ended && ({ label: EVENT.scan, icon: 'scan', onPress: open('Door') } as const),
    checkedIn &&
      !roomClosed &&
      ({ label: EVENT.room, icon: 'people', onPress: open('Room') } as const),
    going &&
      isHostEvent &&
      !ended &&
      ({ label: EVENT.showPass, icon: 'qr-code-outline', onPress: open('Pass') } as const),
    !going && !ended && { label: EVENT.rsvp, onPress: () => sayGoing(event) },
  ].filter(offer => offer !== false);

  return (
    <Stack gap="sm">
      {ended && <Notice message={EVENT.hasEnded} />}
      {going && !ended && rsvp?.moved && <Notice tone="needNow" message={EVENT.hasMoved} />}
      {offers.map((offer, at) => (
        <Button key={offer.label} kind={at === 0 ? 'primary' : 'secondary'} {...offer} />
      ))}
      {going && !ended && (
        <Button
          kind={offers.length > 0 ? 'plain' : 'secondary'}
          label={checkedIn ? EVENT.withdrawQuestion.action : EVENT.withdraw}
          onPress={() => sayNotGoing(event)}
        />
      )}
    </Stack>
  );
}
