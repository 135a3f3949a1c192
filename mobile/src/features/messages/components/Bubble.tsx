import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { View } from 'react-native';

import { type Unsent, useUnderWay } from '@core/chat/unsent';
import { Tappable } from '@shared/kit/Tappable';
import { Span, Words } from '@shared/kit/Words';
import { dayOf } from '@shared/time/timeWords';
import { useFromClock } from '@shared/time/useFromClock';

import type { Line } from '../services/lines';
import { followLink, piecesOf } from '../services/links';
import { MESSAGES } from '../wording';
import { useStyles } from './Bubble.styles';
import { NotSent } from './NotSent';

function DayHeading({ at }: { at: string }) {
  return (
    <Words variant="label" tone="quiet" strong centred level={2} style={useStyles().day}>
      {useFromClock(now => dayOf(at, now))}
    </Words>
  );
}

interface Props {
  line: Line;
  otherName: string;
  onChoose: (line: Line) => void;
  onRetry?: (message: Unsent) => void;
}

/** A message. Pressing it opens its options, which also offer its links to keyboards and readers. */
export function Bubble({ line, otherName, onChoose, onRetry }: Props) {
  const { text, at, mine, opensDay, unsent } = line;
  const styles = useStyles();
  const pieces = useMemo(() => piecesOf(text), [text]);
  const sending = useUnderWay(({ ids }) => ids.includes(unsent?.clientId ?? ''));
  const failed = unsent && !sending;
  const filled = mine && !failed;
  const when = sending ? MESSAGES.sending : format(at, 'HH:mm');

  return (
    <View style={styles.line}>
      {opensDay && <DayHeading at={at} />}
      <Tappable
        testID="bubble"
        aria-label={`${MESSAGES.spoken(mine ? MESSAGES.you : otherName, text)} ${when}`}
        accessibilityHint={MESSAGES.optionsHint}
        onPress={() => onChoose(line)}
        onLongPress={() => onChoose(line)}
        style={[styles.bubble, mine ? styles.mine : styles.theirs, failed && styles.failed]}>
        <Words tone={filled ? 'onAction' : 'text'} plainText={text}>
          {pieces.map(({ text: words, href }, place) =>
            href ? (
              <Span key={place} look="link" onPress={() => followLink(href)}>
                {words}
              </Span>
            ) : (
              words
            ),
          )}
        </Words>
        <Words variant="time" tone={filled ? 'onAction' : 'quiet'} style={styles.time}>
          {when}
        </Words>
      </Tappable>
      {failed && <NotSent message={unsent} onRetry={onRetry} />}
    </View>
  );
}
