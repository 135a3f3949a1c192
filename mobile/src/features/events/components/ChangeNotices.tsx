import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { COMMON } from '@shared/wording';

import { markSeen, useUnseenChanges } from '../stores/passes';
import { WHATS_ON } from '../wording';

/** Says that an event I am going to was moved or cancelled, until I answer. */
export function ChangeNotices() {
  const navigation = useNavigation();
  return useUnseenChanges().map(event => {
    const say = event.status === 'cancelled' ? WHATS_ON.wasCancelled : WHATS_ON.hasMoved;
    function open() {
      markSeen(event);
      navigation.navigate('Event', { id: event.id });
    }
    return (
      <Notice key={event.id} tone="needNow" icon="alert-circle" message={say(event.title)}>
        <Button kind="secondary" compact label={WHATS_ON.seeEvent} onPress={open} />
        <Button kind="plain" compact label={COMMON.dismiss} onPress={() => markSeen(event)} />
      </Notice>
    );
  });
}
