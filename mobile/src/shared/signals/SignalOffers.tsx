import { SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';

export const OFFERS = { know: 'I know someone', help: 'I can help' };

/** The two ways to answer a connection's signal. Children join the row. */
export function SignalOffers({
  member,
  kind,
  children,
}: PropsWithChildren<{ member: { id: string; name: string }; kind: SignalKind }>) {
  const navigation = useNavigation();
  const about = `${member.name}, ${SIGNAL_LABELS[kind]}`;
  return (
    <Row>
      <Button
        kind="secondary"
        compact
        label={OFFERS.know}
        name={`${OFFERS.know}: ${about}`}
        onPress={() => navigation.navigate('MakeIntro', { personId: member.id, signal: kind })}
      />
      <Button
        kind="secondary"
        compact
        label={OFFERS.help}
        name={`${OFFERS.help}: ${about}`}
        onPress={() => navigation.navigate('Thread', { id: member.id, quote: kind })}
      />
      {children}
    </Row>
  );
}
