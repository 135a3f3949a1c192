import type { MemberFace } from '@intro-network/contracts/members';
import { View } from 'react-native';

import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Mark, Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { dayOf } from '@shared/time/timeWords';
import { useFromClock } from '@shared/time/useFromClock';

import { unmute } from '../services/mutes';
import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

export function DayHeading({ at }: { at: string }) {
  return (
    <Stack inset style={useStyles().day}>
      <Words variant="label" tone="quiet" strong level={3}>
        {useFromClock(now => dayOf(at, now))}
      </Words>
    </Stack>
  );
}

export function CaughtUpLine() {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.rule} />
      <View style={styles.lineWords}>
        <Mark icon="checkmark-circle" tone="success" label={WORDS.caughtUp} />
      </View>
      <View style={styles.rule} />
    </View>
  );
}

/** Stands where the entry was, for as long as the visit lasts. */
export function JustMuted({ member }: { member: MemberFace }) {
  return (
    <Stack inset role="status" style={useStyles().entry}>
      <Notice icon="volume-mute" message={WORDS.isMuted(member.name)}>
        <Button
          kind="secondary"
          compact
          label={WORDS.undo}
          name={WORDS.undoMute(member.name)}
          onPress={() => unmute(member)}
        />
      </Notice>
    </Stack>
  );
}
