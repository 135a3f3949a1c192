import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { Sheet } from '@shared/kit/Sheet';
import { showDone, showFailure } from '@shared/kit/toasts';
import { Words } from '@shared/kit/Words';
import { exactTimeOf } from '@shared/time/timeWords';
import { COMMON } from '@shared/wording';

import type { Line } from '../services/lines';
import { followLink, piecesOf } from '../services/links';
import { MESSAGES } from '../wording';

export function LineSheet({ line, onClose }: { line: Line; onClose: () => void }) {
  const { text, at, mine, messageId, senderId } = line;
  const navigation = useNavigation();
  const links = uniq(compact(piecesOf(text).map(({ href }) => href)));
  const copy = () => setStringAsync(text).then(() => showDone(COMMON.copied), showFailure);
  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={MESSAGES.options} onClose={onClose}>
      <Words variant="label" tone="quiet">
        {exactTimeOf(at)}
      </Words>
      <RowGroup>
        <LinkRow icon="copy-outline" label={MESSAGES.copy} onPress={closing(copy)} />
        {links.map(href => (
          <LinkRow
            key={href}
            icon="open-outline"
            label={MESSAGES.openLink}
            detail={href}
            onPress={closing(() => followLink(href))}
          />
        ))}
        {!mine && (
          <LinkRow
            icon="flag-outline"
            tone="error"
            label={MESSAGES.report}
            onPress={closing(() =>
              navigation.navigate('Report', { messageId, ...(senderId && { memberId: senderId }) }),
            )}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
