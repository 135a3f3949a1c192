import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { audience, SIGNAL_LABELS, type SignalKind } from '@intro-network/contracts/signals';
import { useEffect, useState } from 'react';
import { type FieldError, useController } from 'react-hook-form';

import { Chip, Choices } from '@shared/kit/Choices';
import { Field } from '@shared/kit/Field';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { RefineButton } from '@shared/premium/RefineButton';
import { SIGNAL_ICONS } from '@shared/signals/SignalList';
import { AUDIENCE_LABELS } from '@shared/signals/wording';

import { useOwnSignals } from '../services/saving';
import {
  draftOf,
  isReworded,
  type SignalDraft,
  type SignalDrafts,
  standingOf,
} from '../services/signalDraft';
import { PROMPTS, WORDS } from '../wording';
import { SignalClash } from './SignalClash';
import { SignalExamples } from './SignalExamples';

const AUDIENCES = audience.options.map(value => ({ value, label: AUDIENCE_LABELS[value] }));

interface Props {
  kind: SignalKind;
  autoFocus?: boolean;
  prompt?: string;
  /** Offers "Small fix" once the wording has changed. */
  fixable?: boolean;
}

/** One signal's text and audience, in the form that a `FormProvider` above it gives. */
export function SignalField({ kind, autoFocus, prompt = PROMPTS[kind], fixable }: Props) {
  const saved = useOwnSignals()[kind];
  const { field, fieldState } = useController<SignalDrafts, SignalKind>({ name: kind });
  const { value: draft, onChange } = field;
  const change = (part: Partial<SignalDraft>) => onChange({ ...draft, ...part });
  const fault = fieldState.error as { text?: FieldError } | undefined;

  const standing = standingOf(draft, saved);
  useEffect(() => {
    if (standing === 'behind') onChange(draftOf(saved));
  }, [standing, saved, onChange]);

  // A field that opens focused starts with its caret after the text.
  const [caret, setCaret] = useState(autoFocus ? draft.text.length : undefined);
  useEffect(() => setCaret(undefined), []);

  return (
    <Card role="group" aria-label={SIGNAL_LABELS[kind]}>
      <Stack gap="xs">
        <Mark icon={SIGNAL_ICONS[kind]} tone={kind} label={SIGNAL_LABELS[kind]} />
        <Field
          ref={field.ref}
          label={SIGNAL_LABELS[kind]}
          labelHidden
          hint={prompt}
          lines={2}
          limit={TEXT_LIMITS.signal}
          autoFocus={autoFocus}
          selection={caret ? { start: caret, end: caret } : undefined}
          enterKeyHint="done"
          value={draft.text}
          error={fault?.text?.message}
          onChangeText={text => change({ text })}
        />
      </Stack>
      {standing === 'clash' && saved && (
        <SignalClash
          kind={kind}
          theirs={saved}
          keepTheirs={() => onChange(draftOf(saved))}
          keepMine={() => change({ base: draftOf(saved).base })}
        />
      )}
      <Choices
        label={WORDS.audience(kind)}
        options={AUDIENCES}
        value={draft.audience}
        onChange={chosen => change({ audience: chosen })}
      />
      {fixable && isReworded(draft, saved) && (
        <Row overflow="stack">
          <Chip
            label={WORDS.smallFix}
            chosen={draft.smallFix}
            onPress={() => change({ smallFix: !draft.smallFix })}
          />
          <Words variant="label" tone="quiet">
            {WORDS.smallFixHint}
          </Words>
        </Row>
      )}
      <SignalExamples kind={kind} openAtFirst={draft.text === ''}>
        <RefineButton kind={kind} text={draft.text} onText={text => change({ text })} />
      </SignalExamples>
    </Card>
  );
}
