import type { ConversationDetails } from '@intro-network/contracts/chat';

import { Card, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Failed, Spinner } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';
import { SignalList } from '@shared/signals/SignalList';

import type { Thread } from '../hooks/useThread';
import { MESSAGES } from '../wording';
import { ThreadName } from './ThreadName';
import { useStyles } from './ThreadView.styles';

interface Props {
  conversation: ConversationDetails;
  thread: Thread;
}

/** What stands above the first message: the other member's signals, and who introduced the two. */
function Beginning({ conversation: { other, intro, readOnly }, thread }: Props) {
  if (!other) return null;
  return (
    <>
      {Object.keys(other.signals).length > 0 && (
        <Card>
          <Words variant="label" tone="quiet">
            {other.headline}
          </Words>
          <SignalList compact ageless signals={other.signals} />
        </Card>
      )}
      {intro && (
        <Card tone="needNow" gap="xs">
          <Mark
            icon="git-merge"
            tone="needNow"
            label={MESSAGES.introducedBy(intro.introducer.name)}
          />
          {intro.reason ? <Words>{intro.reason}</Words> : null}
        </Card>
      )}
      {thread.read.data?.length === 0 && !readOnly && (
        <Words tone="quiet" centred>
          {MESSAGES.sayHello(other.name)}
        </Words>
      )}
    </>
  );
}

export function ThreadTop({ withName, ...props }: Props & { withName: boolean }) {
  const { hasEarlier, earlierFault, showEarlier } = props.thread;
  const earlier = earlierFault ? <Failed fault={earlierFault} retry={showEarlier} /> : <Spinner />;
  return (
    <Stack inset style={useStyles().top}>
      {withName && <ThreadName conversation={props.conversation} />}
      {hasEarlier ? earlier : <Beginning {...props} />}
    </Stack>
  );
}
