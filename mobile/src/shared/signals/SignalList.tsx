import {
  SIGNAL_KINDS,
  SIGNAL_LABELS,
  type Signal,
  type SignalKind,
  type SignalSet,
} from '@intro-network/contracts/signals';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@theme/look';

import { Highlighted } from '../kit/Highlighted';
import type { IconName } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Mark } from '../kit/Notice';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { Age } from '../time/Age';
import { ageOf } from '../time/timeWords';
import { useFromClock } from '../time/useFromClock';
import { useStyles } from './SignalList.styles';
import { AUDIENCE_LABELS, confirmedWords } from './wording';

export const SIGNAL_ICONS: Record<SignalKind, IconName> = {
  workingOn: 'construct-outline',
  needNow: 'search-outline',
  openTo: 'hand-right-outline',
};

interface Props {
  signals: SignalSet;
  /** For rows and cards: body-sized text with no tinted ground. */
  compact?: boolean;
  /** Leaves out each signal's age, where the entry has its own. */
  ageless?: boolean;
  /** Search terms to mark, in every signal or in those of `termsIn`. */
  terms?: readonly string[];
  termsIn?: SignalKind;
  /** Drawn under each signal, such as its buttons. */
  below?: (kind: SignalKind, signal: Signal) => ReactNode;
  /** Makes each signal a button. What is drawn below it stays outside. */
  onPress?: (kind: SignalKind) => void;
}

function Confirmed({ at }: { at: string }) {
  return (
    <Words variant="time" tone="quiet">
      {useFromClock(now => confirmedWords(ageOf(at, now)))}
    </Words>
  );
}

/** The one way that signals are shown. */
export function SignalList(props: Props) {
  const { signals, compact, ageless, terms, termsIn, below, onPress } = props;
  const styles = useStyles();
  const { colours } = useLook();

  return (
    <Stack>
      {SIGNAL_KINDS.map(kind => {
        const signal = signals[kind];
        if (!signal?.text) return null;
        const ground = !compact && [styles.full, { backgroundColor: colours[`${kind}Ground`] }];
        const confirmedAt = !ageless && signal.confirmedAt;
        const guarded = signal.audience === 'connections';
        const body = (
          <>
            <Row spread style={styles.top}>
              <Mark icon={SIGNAL_ICONS[kind]} tone={kind} label={SIGNAL_LABELS[kind]} />
              {!ageless && <Age at={signal.updatedAt} />}
            </Row>
            <Highlighted
              variant={compact ? 'body' : 'signal'}
              text={signal.text}
              terms={(termsIn ?? kind) === kind ? terms : undefined}
            />
            {(guarded || confirmedAt) && (
              <Row spread style={styles.top}>
                {guarded && (
                  <Mark
                    icon="lock-closed-outline"
                    tone="quiet"
                    label={AUDIENCE_LABELS.connections}
                  />
                )}
                {confirmedAt && <Confirmed at={confirmedAt} />}
              </Row>
            )}
          </>
        );
        return (
          <View
            key={kind}
            testID={`signal-${kind}`}
            style={[styles.signal, { borderLeftColor: colours[kind] }, ground]}>
            {onPress ? <Tappable onPress={() => onPress(kind)}>{body}</Tappable> : body}
            {below?.(kind, signal)}
          </View>
        );
      })}
    </Stack>
  );
}
