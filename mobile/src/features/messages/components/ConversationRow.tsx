import type { ChatListing } from '@intro-network/contracts/chat';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useUnderWay, useUnsentIn } from '@core/chat/unsent';
import { useThreadDraft } from '@core/storage/threadDraft';
import { Dot, Row, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';
import { Age } from '@shared/time/Age';

import { MESSAGES, nameIn } from '../wording';
import { useStyles } from './ConversationRow.styles';

const NOBODY = { name: '', photoUrl: null };

function lineOf({ lastLine }: ChatListing) {
  if (!lastLine) return MESSAGES.noneYet;
  return lastLine.mine ? MESSAGES.myLine(lastLine.text) : lastLine.text;
}

export function ConversationRow({ conversation }: { conversation: ChatListing }) {
  const { id, other, unread, readOnly, activeAt } = conversation;
  const styles = useStyles();
  const navigation = useNavigation();
  const underWay = useUnderWay(({ ids }) => ids);
  const failed = useUnsentIn(id).some(({ clientId }) => !underWay.includes(clientId));
  const hasDraft = useThreadDraft(other?.id).trim() !== '' && !readOnly;

  return (
    <Tappable onPress={() => navigation.navigate('Thread', { id })} style={styles.row}>
      <Row overflow="stack" gap="md" top>
        <Face member={other ?? NOBODY} size="medium" />
        <Stack gap="none" grow>
          <Row spread style={styles.nameLine}>
            <Words strong>{nameIn(conversation)}</Words>
            <Row>
              <Age at={activeAt} />
              {unread && (
                <View role="img" accessible aria-label={MESSAGES.unread}>
                  <Dot />
                </View>
              )}
            </Row>
          </Row>
          <Words variant="label" tone={unread ? 'text' : 'quiet'} strong={unread}>
            {lineOf(conversation)}
          </Words>
          {failed && <Mark icon="alert-circle" tone="error" label={MESSAGES.notSent} />}
          {hasDraft && <Mark icon="create-outline" tone="quiet" label={MESSAGES.hasDraft} />}
        </Stack>
      </Row>
    </Tappable>
  );
}
