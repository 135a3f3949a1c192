import { draftsApi } from '@intro-network/contracts/premium';
import { SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';
import { cleanText } from '@intro-network/contracts/text';

import { callApi } from '@core/api/http';
import { speak } from '@core/device/speak';
import { useMe } from '@core/session/me';

import { Button } from '../kit/Button';
import { Card, Row, Stack } from '../kit/Layout';
import { Mark, Notice } from '../kit/Notice';
import { Words } from '../kit/Words';
import { DrafterButtons } from './DrafterButtons';
import { useDrafter } from './useDrafter';
import { useUndoableText } from './useUndoableText';
import { WORDS } from './wording';

interface Props {
  kind: SignalKind;
  text: string;
  onText: (text: string) => void;
}

/** Offers tighter wording for a signal, to take or leave. Premium needs a complete profile. */
export function RefineButton({ kind, text, onText }: Props) {
  const { profileComplete } = useMe();
  const { replace, undo, replaced } = useUndoableText(text, onText);
  const { ask, draft, writing, failure, dismiss } = useDrafter(
    () => callApi(draftsApi.refine, { body: { kind, text } }),
    written => speak(`${WORDS.suggestion}: ${written.text}`),
  );
  if (!profileComplete) return null;

  function take(wording: string) {
    replace(wording);
    dismiss();
  }

  return (
    <Stack gap="sm">
      <DrafterButtons
        label={WORDS.refine}
        name={`${WORDS.refine}: ${SIGNAL_LABELS[kind]}`}
        onAsk={ask}
        onUndo={replaced ? undo : undefined}
      />
      {writing && (
        <Words variant="label" tone="quiet">
          {WORDS.refining}
        </Words>
      )}
      {failure && <Notice tone="error" message={failure} />}
      {draft?.text === cleanText(text) ? (
        <Notice tone="premium" message={WORDS.alreadyTight} />
      ) : (
        draft && (
          <Card tone="premium" gap="sm">
            <Mark icon="sparkles" tone="premium" label={WORDS.suggestion} />
            <Words variant="signal">{draft.text}</Words>
            <Words variant="label" tone="quiet">
              {WORDS.credit(draft)}
            </Words>
            <Row>
              <Button compact label={WORDS.take} onPress={() => take(draft.text)} />
              <Button kind="plain" compact label={WORDS.leave} onPress={dismiss} />
            </Row>
          </Card>
        )
      )}
    </Stack>
  );
}
