import { SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';

export const OFFERS = { know: 'I know someone', help: 'I can help' };

interface Subject {
  member: { id: string; name: string };
  kind: SignalKind;
}

/** The two ways to answer a connection's signal. */
export function useSignalOffers({ member, kind }: Subject) {
  const navigation = useNavigation();
  const offer = (label: string, onPress: () => void) => ({
    label,
    name: `${label}: ${member.name}, ${SIGNAL_LABELS[kind]}`,
    onPress,
  });
  return [
    offer(OFFERS.know, () =>
      navigation.navigate('MakeIntro', { personId: member.id, signal: kind }),
    ),
    offer(OFFERS.help, () => navigation.navigate('Thread', { id: member.id, quote: kind })),
  ];
}

/** The offers as buttons. Children join the row. */
export function SignalOffers({ children, ...subject }: PropsWithChildren<Subject>) {
  return (
    <Row>
      {useSignalOffers(subject).map(offer => (
        <Button key={offer.label} kind="secondary" compact {...offer} />
      ))}
      {children}
    </Row>
  );
}
