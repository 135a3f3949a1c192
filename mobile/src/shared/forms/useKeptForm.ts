import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { problemOf } from '@core/api/http';
import { keepDraft, readDraft } from '@core/storage/drafts';

import { showFailure } from '../kit/toasts';

interface Options<Values, Parsed> {
  /** The contract's own schema, so that the form and the server agree. */
  schema: z.ZodType<Parsed, Values>;
  initial: Values;
  /** Keeps what is typed, across screens and restarts, until it is submitted. Never for passwords. */
  draftKey?: string;
}

/** A form whose errors, its own and the server's, stand beside their fields, and whose text stays. */
export function useKeptForm<Values extends FieldValues, Parsed>(options: Options<Values, Parsed>) {
  const { schema, initial, draftKey } = options;
  const draft = draftKey ? (readDraft(draftKey) as Partial<Values> | undefined) : undefined;
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...draft } as DefaultValues<Values>,
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => keepDraft(draftKey, structuredClone(values)),
    });
  }, [subscribe, draftKey]);

  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function showProblem(fault: unknown) {
    // A slow refusal can come after the member has left the form.
    if (!open.current) return showFailure(fault);
    const { message, fields = {} } = problemOf(fault);
    const shown = Object.entries(fields).filter(
      ([name]) => form.getValues(name as Path<Values>) !== undefined,
    );
    for (const [name, text] of shown)
      form.setError(name as Path<Values>, { message: text }, { shouldFocus: true });
    if (shown.length === 0) form.setError('root', { message });
  }

  /** Makes a button's handler. If `send` succeeds the draft is dropped; if it throws, it stays. */
  const submit = (send: (values: Parsed) => unknown) => () =>
    form.handleSubmit(async values => {
      try {
        await send(values);
        if (draftKey) keepDraft(draftKey, undefined);
      } catch (fault) {
        showProblem(fault);
      }
    })();

  return { ...form, submit };
}
