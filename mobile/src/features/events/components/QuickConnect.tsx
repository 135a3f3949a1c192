import type { Attendee } from '@intro-network/contracts/events';
import { useNavigation } from '@react-navigation/native';

import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { Mark } from '@shared/kit/Notice';
import { requestSending } from '@shared/members/requestSending';

import { ROOM } from '../wording';

/** One tap sends an ordinary request that names the event. Otherwise, where the two of us stand. */
export function QuickConnect({ member, eventTitle }: { member: Attendee; eventTitle?: string }) {
  const navigation = useNavigation();
  const me = useMe();
  const { id, name, connected, request } = member;
  const unsent = requestSending.usePending().some(({ input }) => input.body.toId === id);

  if (id === me.id) return <Mark icon="person" tone="quiet" label={ROOM.you} />;
  if (connected) return <Mark icon="checkmark-circle" tone="success" label={ROOM.connected} />;
  if (request?.direction === 'sent')
    return <Mark icon="paper-plane-outline" tone="quiet" label={ROOM.requested} />;
  if (unsent) return <Mark icon="time-outline" tone="quiet" label={ROOM.waiting} />;

  const body = { toId: id, message: ROOM.greeting(eventTitle) };
  const { label, onPress } = request
    ? { label: ROOM.answer, onPress: () => navigation.navigate('Request', { id: request.id }) }
    : {
        label: ROOM.connect,
        onPress: () => requestSending.submit({ body }, { label: ROOM.requestLabel(name) }),
      };
  return (
    <Button
      compact
      kind={request ? 'primary' : 'secondary'}
      icon="person-add-outline"
      label={label}
      name={ROOM.about(label, name)}
      onPress={onPress}
    />
  );
}
