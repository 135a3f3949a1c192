import { useEffect, useState } from 'react';

import { speak } from '@core/device/speak';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';
import { COMMON } from '@shared/wording';

interface Props {
  question: string;
  effect: string;
  action: string;
  onAgree: () => unknown;
  onCancel: () => void;
}

/** Asks inside the sheet, so that no second modal has to open and close over it. */
export function PartingQuestion({ effect, action, onAgree, onCancel, ...props }: Props) {
  // A block takes the member's name away before the sheet has closed.
  const [question] = useState(props.question);
  useEffect(() => {
    speak(question);
  }, [question]);

  return (
    <Stack gap="lg">
      <Stack gap="xs" role="alert">
        <Words strong level={3}>
          {question}
        </Words>
        <Words>{effect}</Words>
      </Stack>
      <Button kind="danger" label={action} onPress={onAgree} />
      <Button kind="plain" label={COMMON.cancel} onPress={onCancel} />
    </Stack>
  );
}
