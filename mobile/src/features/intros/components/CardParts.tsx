import type { SectionItem } from '@intro-network/contracts/intros';
import type { MemberCard } from '@intro-network/contracts/members';
import { createContext, type PropsWithChildren, use, useState } from 'react';

import { Button } from '@shared/kit/Button';
import { Icon, type IconName } from '@shared/kit/Icon';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';
import { SignalList } from '@shared/signals/SignalList';
import { Age } from '@shared/time/Age';

import { subjectOf } from '../services/items';
import { CARD } from '../wording';
import { useStyles } from './CardParts.styles';

/** The card of a request or an intro: what it is and how old, then its children. */
export function ItemFrame({
  item,
  lead,
  children,
}: PropsWithChildren<{ item: SectionItem; lead: string }>) {
  return (
    <Card role="group" aria-label={subjectOf(item)}>
      <Row spread style={useStyles().top}>
        <Words variant="label" tone="quiet" strong>
          {lead}
        </Words>
        <Age at={item.at} />
      </Row>
      {children}
    </Card>
  );
}

/** What someone wrote with a request or an intro, if they wrote anything. */
export function TheirWords({ text }: { text: string | null }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Stack style={styles.well}>
      <Words>{text}</Words>
    </Stack>
  );
}

/** On Home, cards keep their signals a tap away, so that the feed beneath stays within reach. */
export const SignalsFolded = createContext(false);

export function TheirSignals({ member }: { member: MemberCard }) {
  const [opened, setOpened] = useState(false);
  const folded = use(SignalsFolded);
  const label = opened ? CARD.hideSignals : CARD.showSignals;
  return (
    <>
      {folded && (
        <Row>
          <Button
            kind="plain"
            compact
            icon={opened ? 'chevron-up' : 'chevron-down'}
            label={label}
            name={CARD.about(label, member.name)}
            onPress={() => setOpened(!opened)}
          />
        </Row>
      )}
      {(opened || !folded) && <SignalList signals={member.signals} compact ageless />}
    </>
  );
}

/** A section with nothing in it. Four stand on one screen, so it is one line and no more. */
export function EmptyLine({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row overflow="stack" gap="md" style={useStyles().well}>
      <Icon name={icon} size={24} />
      <Words variant="label" tone="quiet">
        {message}
      </Words>
    </Row>
  );
}
