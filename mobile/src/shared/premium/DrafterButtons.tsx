import { useMe } from '@core/session/me';

import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { WORDS } from './wording';

interface Props {
  label: string;
  name?: string;
  onAsk: () => unknown;
  onUndo?: () => void;
}

/** The button that asks the drafter, marked as Premium for those who lack it, and Undo. */
export function DrafterButtons({ label, name, onAsk, onUndo }: Props) {
  const { isPremium } = useMe();
  return (
    <Row>
      <Button
        kind="secondary"
        compact
        icon="sparkles-outline"
        {...{ label, name }}
        onPress={onAsk}
      />
      {!isPremium && (
        <Words variant="label" tone="premium" strong>
          {WORDS.premium}
        </Words>
      )}
      {onUndo && (
        <Button
          kind="plain"
          compact
          icon="arrow-undo-outline"
          label={WORDS.undo}
          onPress={onUndo}
        />
      )}
    </Row>
  );
}
