import type { SectionItem } from '@intro-network/contracts/intros';
import type { MemberCard, MemberFace } from '@intro-network/contracts/members';
import { createContext, type PropsWithChildren, use, useState } from 'react';

import { Icon } from '@shared/kit/Icon';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { MemberHeader } from '@shared/members/MemberHeader';
import { SignalList } from '@shared/signals/SignalList';
import { Age } from '@shared/time/Age';

import { mainPersonIn, subjectOf } from '../services/items';
import { CARD } from '../wording';
import { useStyles } from './CardParts.styles';

/** On Home a card is one row until it is tapped, so that the feed beneath stays within reach. */
export const CardsFold = createContext(false);

/** The card of a request or an intro: what it is and how old, then its children. */
export function ItemFrame({
  item,
  lead,
  children,
}: PropsWithChildren<{ item: SectionItem; lead: string }>) {
  const styles = useStyles();
  const folds = use(CardsFold);
  const [open, setOpen] = useState(!folds);
  const { id, name, photoUrl } = mainPersonIn(item);
  const top = (
    <Row spread style={styles.top}>
      <Words variant="label" tone="quiet" strong>
        {lead}
      </Words>
      <Age at={item.at} />
    </Row>
  );

  return (
    <Card role="group" aria-label={subjectOf(item)} style={folds && styles.folding}>
      {folds ? (
        <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
          <Row overflow="stack">
            <Stack grow>
              {open ? top : <MemberHeader member={{ id, name, photoUrl, headline: lead }} />}
            </Stack>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="action" />
          </Row>
        </Tappable>
      ) : (
        top
      )}
      {open && children}
    </Card>
  );
}

/** What was written with a request or an intro. `author` is for words from someone not pictured. */
export function TheirWords({ text, author }: { text: string | null; author?: MemberFace }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Stack gap="none" style={styles.well}>
      {author && (
        <Words variant="label" tone="quiet" strong>
          {CARD.wrote(author)}
        </Words>
      )}
      <Words>{text}</Words>
    </Stack>
  );
}

export const TheirSignals = ({ member }: { member: MemberCard }) => (
  <SignalList signals={member.signals} compact ageless />
);
