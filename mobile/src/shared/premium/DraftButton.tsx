import { draftsApi } from '@intro-network/contracts/premium';

import { callApi } from '@core/api/http';
import { speak } from '@core/device/speak';

import { Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Words } from '../kit/Words';
import { DrafterButtons } from './DrafterButtons';
import { useDrafter } from './useDrafter';
import { useUndoableText } from './useUndoableText';
import { WORDS } from './wording';

interface Props {
  memberId: string;
  text: string;
  onText: (text: string) => void;
}

/** Fills a composer with a draft to this member. It sends nothing, and the composer stays editable. */
export function DraftButton({ memberId, text, onText }: Props) {
  const { replace, undo, replaced } = useUndoableText(text, onText);
  const { ask, draft, writing, failure } = useDrafter(
    () => callApi(draftsApi.message, { body: { memberId } }),
    written => {
      replace(written.text);
      speak(WORDS.drafted);
    },
  );
  const status = writing ? WORDS.drafting : replaced && draft && WORDS.credit(draft);

  return (
    <Stack gap="sm">
      <DrafterButtons label={WORDS.draft} onAsk={ask} onUndo={replaced ? undo : undefined} />
      {status && (
        <Words variant="label" tone="quiet">
          {status}
        </Words>
      )}
      {failure && <Notice tone="error" message={failure} />}
    </Stack>
  );
}
