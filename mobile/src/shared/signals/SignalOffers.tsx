import { SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@theme/tokens';

import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';

const OFFERS = { know: 'I know someone', help: 'I can help', ask: 'Ask about it' };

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
    offer(kind === 'openTo' ? OFFERS.ask : OFFERS.help, () =>
      navigation.navigate('Thread', { id: member.id, quote: kind }),
    ),
  ];
}

interface Props extends PropsWithChildren<Subject> {
  /** Draws them as plain words, where several signals have offers and this is not the need. */
  quiet?: boolean;
}

/** The offers as buttons. Children join the row. */
export function SignalOffers({ children, quiet, ...subject }: Props) {
  return (
    <Row style={quiet && styles.quiet}>
      {useSignalOffers(subject).map(offer => (
        <Button key={offer.label} kind={quiet ? 'plain' : 'secondary'} compact {...offer} />
      ))}
      {children}
    </Row>
  );
}

// The words, not their targets, line up with the signal.
const styles = StyleSheet.create({ quiet: { marginLeft: -SPACE.sm, marginBottom: -SPACE.sm } });
