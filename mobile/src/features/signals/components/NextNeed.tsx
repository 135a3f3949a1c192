import { FormProvider } from 'react-hook-form';
import * as z from 'zod';

import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Screen } from '@shared/kit/Screen';

import { saveSignals, useOwnSignals } from '../services/saving';
import { draftOf, editsOf, isReworded, signalDraft } from '../services/signalDraft';
import { WORDS } from '../wording';
import { SignalField } from './SignalField';

/** Replaces a need that was met. `onSaved` gets that need's wording. */
export function NextNeed({ onSaved }: { onSaved: (met: string) => void }) {
  const saved = useOwnSignals();
  const met = saved.needNow?.text ?? '';
  const form = useKeptForm({
    schema: z.object({
      needNow: signalDraft('needNow', saved).refine(draft => isReworded(draft, saved.needNow), {
        path: ['text'],
        error: WORDS.sameNeed,
      }),
    }),
    initial: { needNow: { ...draftOf(saved.needNow), text: '' } },
    draftKey: 'nextNeed',
  });

  const save = form.submit(drafts => {
    saveSignals(editsOf(drafts, saved));
    onSaved(met);
  });

  return (
    <FormProvider {...form}>
      <Screen title={WORDS.needMet} lead={WORDS.needMetLead(met)}>
        <SignalField kind="needNow" prompt={WORDS.nextNeed} autoFocus />
        <Button label={WORDS.saveNextNeed} onPress={save} />
      </Screen>
    </FormProvider>
  );
}
