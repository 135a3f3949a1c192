import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { discardRefused } from '@core/queue/store';
import { leaveScreen } from '@core/routes';
import { keepDraft } from '@core/storage/drafts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { confirm } from '@shared/kit/confirm';

import { EDITOR_DRAFT, saveSignals, useClashingSaves, useOwnSignals } from '../services/saving';
import { draftsOf, editsOf, isEdited, reopen, signalDrafts } from '../services/signalDraft';
import { joinEdits } from '../services/waitingEdits';
import { WORDS } from '../wording';

export function useSignalEditor() {
  const saved = useOwnSignals();
  const form = useKeptForm({
    schema: signalDrafts(saved),
    initial: draftsOf(saved),
    draftKey: EDITOR_DRAFT,
  });

  // A save that clashed returns to the fields, where the member chooses between the texts.
  const clashing = useClashingSaves();
  const { getValues, setValue, setFocus } = form;
  useEffect(() => {
    const edits = clashing.map(({ input }) => input.body).reduce(joinEdits, {});
    for (const kind of SIGNAL_KINDS) {
      const edit = edits[kind];
      if (edit?.version !== undefined) setValue(kind, reopen(getValues(kind), edit, saved[kind]));
    }
    const first = SIGNAL_KINDS.find(kind => clashing[0]?.problem.fields?.[`${kind}.text`]);
    if (first) setFocus(first);
    for (const { key } of clashing) discardRefused(key);
  }, [clashing, saved, getValues, setValue, setFocus]);

  const save = form.submit(drafts => {
    saveSignals(editsOf(drafts, saved));
    leaveScreen();
  });

  async function discard() {
    if (!(await confirm({ title: WORDS.discardQuestion, action: WORDS.discard, danger: true })))
      return;
    keepDraft(EDITOR_DRAFT, undefined);
    leaveScreen();
  }

  const edited = useWatch({
    control: form.control,
    compute: drafts => SIGNAL_KINDS.some(kind => isEdited(drafts[kind])),
  });
  return { form, save, discard, edited };
}
