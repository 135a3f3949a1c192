import type { MemberCard, MemberFace } from '@intro-network/contracts/members';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@theme/tokens';

import { Highlighted } from '../kit/Highlighted';
import { Row, Stack } from '../kit/Layout';
import { Mark } from '../kit/Notice';
import { Tappable, type TappableProps } from '../kit/Tappable';
import { useFromClock } from '../time/useFromClock';
import { COMMON } from '../wording';
import { Face } from './Face';

/** Shown until the time runs out, whether or not the device is online then. */
export function AvailableMark({ until }: { until?: string | null }) {
  const available = useFromClock(now => Date.parse(until ?? '') > now);
  return available && <Mark icon="flash" tone="success" label={COMMON.availableNow} />;
}

interface Props {
  member: MemberFace & Partial<Pick<MemberCard, 'headline' | 'availableUntil'>>;
  /** After the name, such as a time. */
  aside?: ReactNode;
  /** Search terms to mark. */
  terms?: readonly string[];
}

/** Face, name, headline and availability. */
export function MemberHeader({ member, aside, terms }: Props) {
  return (
    <Row overflow="stack" gap="md" top={Boolean(member.headline)}>
      <Face member={member} />
      <Stack gap="none" grow>
        <Row spread style={styles.nameLine}>
          <Highlighted strong text={member.name} terms={terms} />
          {aside}
        </Row>
        {member.headline ? (
          <Highlighted variant="label" tone="quiet" text={member.headline} terms={terms} />
        ) : null}
        <AvailableMark until={member.availableUntil} />
      </Stack>
    </Row>
  );
}

function useOpenProfile(id: string) {
  const navigation = useNavigation();
  return () => navigation.navigate('Member', { id });
}

/** A header that opens the member's profile. */
export function MemberLink(props: Props) {
  return (
    <Tappable onPress={useOpenProfile(props.member.id)}>
      <MemberHeader {...props} />
    </Tappable>
  );
}

/** A full-width list row that opens the profile, unless given `onPress`. Its children hold no buttons. */
export function MemberRow({
  member,
  aside,
  terms,
  children,
  ...press
}: PropsWithChildren<Props> & Partial<Omit<TappableProps, 'children'>>) {
  return (
    <Tappable onPress={useOpenProfile(member.id)} {...press} style={styles.row}>
      <MemberHeader {...{ member, aside, terms }} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  nameLine: { rowGap: 0 },
  row: { gap: SPACE.md, padding: SPACE.lg },
});
