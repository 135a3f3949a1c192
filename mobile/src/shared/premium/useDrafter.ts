import type { Draft } from '@intro-network/contracts/premium';
import { useMutation } from '@tanstack/react-query';

import { problemOf } from '@core/api/http';

import { usePremiumGate } from './usePremiumGate';

/** Asks for a draft, behind the Premium gate. `onDraft` is not called once the caller has gone. */
export function useDrafter(write: () => Promise<Draft>, onDraft: (draft: Draft) => void) {
  const gate = usePremiumGate();
  const { mutateAsync, data, error, isPending, reset } = useMutation({ mutationFn: write });
  const problem = error && problemOf(error);

  async function ask() {
    try {
      await gate(() => mutateAsync(undefined, { onSuccess: onDraft }));
    } catch {
      // Shown in place, as `failure`.
    }
  }

  const failure = problem?.code === 'premium_required' ? undefined : problem?.message;
  return { ask, draft: data, writing: isPending, failure, dismiss: reset };
}
