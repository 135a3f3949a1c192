import type { MemberCard } from '@intro-network/contracts/members';
import { StackActions, useNavigation } from '@react-navigation/native';

import { leaveScreen } from '@core/routes';
import { addToThreadDraft } from '@core/storage/threadDraft';
import { Button } from '@shared/kit/Button';
import { ConnectionPicker } from '@shared/members/ConnectionPicker';

import { WORDS } from '../wording';

/** Opens the thread with whoever helped, with thanks typed and not sent. */
export function ThanksPicker({ met }: { met: string }) {
  const navigation = useNavigation();

  function thank({ id }: MemberCard) {
    addToThreadDraft(id, WORDS.thanks(met));
    navigation.dispatch(StackActions.replace('Thread', { id }));
  }

  return (
    <ConnectionPicker
      title={WORDS.thankTitle}
      lead={WORDS.thankLead}
      header={<Button kind="secondary" label={WORDS.skipThanks} onPress={leaveScreen} />}
      onPick={thank}
    />
  );
}
