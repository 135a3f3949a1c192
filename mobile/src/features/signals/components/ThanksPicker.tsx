import type { MemberCard } from '@intro-network/contracts/members';
import { StackActions, useNavigation } from '@react-navigation/native';

import { leaveScreen } from '@core/routes';
import { keepDraft, readDraft } from '@core/storage/drafts';
import { Button } from '@shared/kit/Button';
import { ConnectionPicker } from '@shared/members/ConnectionPicker';

import { WORDS } from '../wording';

/** Opens the thread with whoever helped, with thanks typed and not sent. */
export function ThanksPicker({ met }: { met: string }) {
  const navigation = useNavigation();

  function thank({ id }: MemberCard) {
    const key = `thread:${id}`;
    keepDraft(key, [readDraft(key), WORDS.thanks(met)].filter(Boolean).join('\n\n'));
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
