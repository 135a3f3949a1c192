import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Row } from '@shared/kit/Layout';

import { WORDS } from '../wording';

export function FootLinks() {
  const navigation = useNavigation();
  const look = { kind: 'plain', compact: true, grow: true } as const;
  return (
    <Row gap="none">
      <Button {...look} label={WORDS.rules} onPress={() => navigation.navigate('Rules')} />
      <Button {...look} label={WORDS.reading} onPress={() => navigation.navigate('Reading')} />
    </Row>
  );
}
