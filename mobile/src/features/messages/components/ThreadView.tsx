import type { ConversationDetails } from '@intro-network/contracts/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { AboveKeyboard } from '@core/device/keyboard';
import { ListCell } from '@shared/kit/ListCell';
import { ScreenFrame } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { useLook } from '@theme/look';

import { useChannel } from '../hooks/useChannel';
import { useThread } from '../hooks/useThread';
import type { Line } from '../services/lines';
import { MESSAGES, nameIn } from '../wording';
import { Bubble } from './Bubble';
import { ClosedNotice } from './ClosedNotice';
import { Composer } from './Composer';
import { LineSheet } from './LineSheet';
import { ThreadName } from './ThreadName';
import { ThreadTop } from './ThreadTop';
import { useStyles } from './ThreadView.styles';

/** A longer name would make the bar tall, so it scrolls with the messages. */
const LONGEST_NAME_IN_BAR = 36;

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** With large text nothing is pinned: the name and the composer scroll with the messages. */
export function ThreadView({ conversation }: { conversation: ConversationDetails }) {
  const { other, readOnly } = conversation;
  const styles = useStyles();
  const { stacked } = useLook();
  const list = useRef<FlashListRef<Line>>(null);
  const [chosen, choose] = useState<Line>();
  const thread = useThread(conversation);
  const { send, retry } = useChannel(conversation);
  const lines = thread.read.data;
  const name = nameIn(conversation);
  const nameInBar = !stacked && name.length <= LONGEST_NAME_IN_BAR;
  const showEnd = () => list.current?.scrollToEnd({ animated: false });

  const foot = (
    <View style={[styles.foot, !stacked && styles.pinned]}>
      {other && !readOnly ? (
        <Composer
          memberId={other.id}
          isFirst={lines?.length === 0}
          onSend={text => {
            send(text);
            showEnd();
          }}
        />
      ) : (
        <ClosedNotice conversation={conversation} />
      )}
    </View>
  );

  return (
    <ScreenFrame beside={nameInBar && <ThreadName conversation={conversation} />}>
      <AboveKeyboard>
        <View role="log" aria-label={MESSAGES.title} style={styles.fill}>
          <FlashList
            // It starts at the bottom only if it has its rows from the first.
            key={lines ? 'loaded' : 'loading'}
            ref={list}
            data={lines}
            tabIndex={0}
            keyExtractor={line => line.key}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={FOLLOW_THE_END}
            onLoad={() => lines?.length && showEnd()}
            onStartReached={thread.showEarlier}
            onStartReachedThreshold={1}
            renderItem={({ item }) => (
              <Bubble line={item} otherName={name} onChoose={choose} onRetry={retry} />
            )}
            ListHeaderComponent={
              <ThreadTop conversation={conversation} thread={thread} withName={!nameInBar} />
            }
            ListFooterComponent={
              <View style={styles.end}>
                <View style={styles.inset}>
                  <Loaded read={thread.read}>{() => null}</Loaded>
                </View>
                {stacked && foot}
              </View>
            }
          />
        </View>
        {!stacked && foot}
      </AboveKeyboard>
      {chosen && <LineSheet line={chosen} onClose={() => choose(undefined)} />}
    </ScreenFrame>
  );
}
