import type { FeedEntry } from '@intro-network/contracts/feed';
import { SIGNAL_KINDS, SIGNAL_LABELS } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { MemberLink } from '@shared/members/MemberHeader';
import { SignalList } from '@shared/signals/SignalList';
import { SignalOffers, useSignalOffers } from '@shared/signals/SignalOffers';
import { Age } from '@shared/time/Age';
import { exactTimeOf } from '@shared/time/timeWords';
import { useFromClock } from '@shared/time/useFromClock';
import { COMMON } from '@shared/wording';

import { kindsIn } from '../services/rows';
import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

function spokenEntry({ author, signals, at }: FeedEntry, now: number) {
  const available = Date.parse(author.availableUntil ?? '') > now && COMMON.availableNow;
  const texts = SIGNAL_KINDS.map(
    kind => signals[kind] && `${SIGNAL_LABELS[kind]}: ${signals[kind].text}`,
  );
  return [author.name, author.headline, available, ...texts, WORDS.updatedAt(exactTimeOf(at))]
    .filter(Boolean)
    .join('. ');
}

interface Props {
  entry: FeedEntry;
  onMore: (entry: FeedEntry) => void;
}

/** One entry. A screen reader meets it as one item, with its buttons as that item's actions. */
export const SignalUpdateRow = memo(function SignalUpdateRow({ entry, onMore }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, signals, at } = entry;
  const [kind = 'needNow'] = kindsIn(entry);
  const more = {
    label: WORDS.more,
    name: WORDS.moreAbout(author.name),
    onPress: () => onMore(entry),
  };
  const openProfile = () => navigation.navigate('Member', { id: author.id });
  const actions = [
    {
      label: WORDS.openProfile,
      name: 'activate',
      onPress: openProfile,
    },
    ...useSignalOffers({ member: author, kind }),
    more,
  ];

  return (
    <Stack
      inset
      accessible
      role="article"
      aria-label={useFromClock(now => spokenEntry(entry, now))}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      // Without it, VoiceOver's double tap presses whatever lies in the middle of the entry.
      onAccessibilityTap={openProfile}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      style={styles.entry}>
      <MemberLink member={author} aside={<Age at={at} />} />
      <SignalList signals={signals} ageless />
      <SignalOffers member={author} kind={kind}>
        <Button kind="plain" compact {...more} />
      </SignalOffers>
    </Stack>
  );
});
