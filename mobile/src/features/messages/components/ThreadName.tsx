import type { ConversationDetails } from '@intro-network/contracts/chat';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';

import { nameIn } from '../wording';
import { useStyles } from './ThreadView.styles';

/** The thread's title, which opens the other member's profile unless it is hidden. */
export function ThreadName({ conversation }: { conversation: ConversationDetails }) {
  const { other } = conversation;
  const styles = useStyles();
  const navigation = useNavigation();
  const name = (
    <Words strong level={1}>
      {nameIn(conversation)}
    </Words>
  );
  if (!other) return <View style={styles.name}>{name}</View>;

  return (
    <Tappable onPress={() => navigation.navigate('Member', { id: other.id })} style={styles.name}>
      <Row overflow="stack">
        <Face member={other} />
        {name}
      </Row>
    </Tappable>
  );
}
