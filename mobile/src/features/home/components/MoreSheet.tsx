import type { FeedEntry } from '@intro-network/contracts/feed';
import { SIGNAL_LABELS } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { Sheet } from '@shared/kit/Sheet';
import { Words } from '@shared/kit/Words';
import { exactTimeOf } from '@shared/time/timeWords';

import { kindsIn } from '../services/rows';
import { WORDS } from '../wording';

interface Props {
  entry: FeedEntry;
  onMute: (entry: FeedEntry) => void;
  onClose: () => void;
}

export function MoreSheet({ entry, onMute, onClose }: Props) {
  const navigation = useNavigation();
  const { id: memberId, name } = entry.author;
  const closingWith = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Words variant="label" tone="quiet">
        {WORDS.updatedAt(exactTimeOf(entry.at))}
      </Words>
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          label={WORDS.writeNote}
          onPress={closingWith(() => navigation.navigate('NoteEditor', { memberId }))}
        />
        <LinkRow
          inPlace
          icon="volume-mute-outline"
          label={WORDS.mute}
          detail={WORDS.muteDetail}
          onPress={closingWith(() => onMute(entry))}
        />
        {kindsIn(entry).map(signal => (
          <LinkRow
            key={signal}
            icon="flag-outline"
            label={WORDS.reportSignal(SIGNAL_LABELS[signal])}
            onPress={closingWith(() => navigation.navigate('Report', { memberId, signal }))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
