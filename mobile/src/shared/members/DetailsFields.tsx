import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { useFormContext } from 'react-hook-form';

import { FormText } from '../forms/FormParts';
import { COMMON } from '../wording';

/** The name and headline of the form above it. `onNext` moves on from the headline. */
export function DetailsFields({ onNext }: { onNext?: () => void }) {
  const form = useFormContext<{ name: string; headline: string }>();
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={COMMON.name}
        limit={TEXT_LIMITS.name}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('headline')}
      />
      <FormText
        form={form}
        name="headline"
        label={COMMON.headline}
        hint={COMMON.headlineHint}
        limit={TEXT_LIMITS.headline}
        enterKeyHint={onNext ? 'next' : 'done'}
        onSubmitEditing={onNext}
      />
    </>
  );
}
