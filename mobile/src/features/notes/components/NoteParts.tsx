import { NOTE_LABELS, NOTE_PARTS, type NoteText } from '@intro-network/contracts/notes';

import { Highlighted } from '@shared/kit/Highlighted';
import { Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';

export function NoteParts({ note, terms }: { note: NoteText; terms?: readonly string[] }) {
  return NOTE_PARTS.filter(part => note[part]).map(part => (
    <Stack key={part} gap="none">
      <Words variant="label" tone="quiet" strong>
        {NOTE_LABELS[part]}
      </Words>
      <Highlighted text={note[part]} terms={terms} />
    </Stack>
  ));
}
