import type { SectionItem } from '@intro-network/contracts/intros';
import type { MemberFace } from '@intro-network/contracts/members';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Button } from '@shared/kit/Button';
import { Row } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';

import { endItem } from '../services/answers';
import { counterpartOf, subjectOf } from '../services/items';
import { useAnswerUnsent } from '../services/writes';
import { CARD } from '../wording';

interface OfItem {
  item: SectionItem;
}

/** A card's buttons, which give way to a mark while an answer is in the queue. */
function Answerable({ item, children }: PropsWithChildren<OfItem>) {
  return useAnswerUnsent(item.id) ? (
    <Mark icon="cloud-upload-outline" tone="quiet" label={CARD.answerUnsent} />
  ) : (
    <Row spread>{children}</Row>
  );
}

export function YesOrNo({ item, yes, onYes }: OfItem & { yes: string; onYes: () => unknown }) {
  const subject = subjectOf(item);
  return (
    <Answerable item={item}>
      <Button compact grow label={yes} name={CARD.about(yes, subject)} onPress={onYes} />
      <Button
        kind="secondary"
        compact
        grow
        label={CARD.decline}
        name={CARD.about(CARD.decline, subject)}
        onPress={() => endItem(item, 'decline')}
      />
    </Answerable>
  );
}

/** I have done my part, and can still take it back. */
export function Waiting({
  item,
  label,
  undo,
}: OfItem & { label: string; undo: 'decline' | 'withdraw' }) {
  return (
    <Answerable item={item}>
      <Mark icon="time-outline" tone="quiet" label={label} />
      <Button
        kind="secondary"
        compact
        label={CARD[undo]}
        name={CARD.about(CARD[undo], subjectOf(item))}
        onPress={() => endItem(item, undo)}
      />
    </Answerable>
  );
}

export function MessageButton({ member }: { member: MemberFace }) {
  const navigation = useNavigation();
  return (
    <Button
      compact
      icon="chatbubble-outline"
      label={CARD.message}
      name={CARD.about(CARD.message, member.name)}
      onPress={() => navigation.navigate('Thread', { id: member.id })}
    />
  );
}

/** It connected us. We may have parted since. */
export function NowConnected({ item }: OfItem) {
  const member = counterpartOf(item);
  if (!member.connected) return <Ended label={CARD.parted} />;
  return (
    <Row spread>
      <Mark icon="checkmark-circle" tone="success" label={CARD.connected} />
      <MessageButton member={member} />
    </Row>
  );
}

export const Ended = ({ label }: { label: string }) => (
  <Mark icon="remove-circle-outline" tone="quiet" label={label} />
);
