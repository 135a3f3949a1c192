import { forgetUnsent, type Unsent } from '@core/chat/unsent';
import { Button } from '@shared/kit/Button';
import { confirm } from '@shared/kit/confirm';
import { Row } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { COMMON } from '@shared/wording';

import { MESSAGES } from '../wording';
import { useStyles } from './Bubble.styles';

interface Props {
  message: Unsent;
  /** Absent once the conversation is read-only. */
  onRetry?: (message: Unsent) => void;
}

export function NotSent({ message, onRetry }: Props) {
  async function discard() {
    const question = { title: MESSAGES.discardTitle, action: COMMON.discard, danger: true };
    if (await confirm(question)) forgetUnsent(message.clientId);
  }

  return (
    <Row style={useStyles().notSent}>
      <Mark icon="alert-circle" tone="error" label={MESSAGES.notSent} />
      {message.refusal && (
        <Words variant="label" tone="error">
          {message.refusal}
        </Words>
      )}
      <Button kind="plain" compact label={COMMON.discard} onPress={() => void discard()} />
      {onRetry && (
        <Button kind="secondary" compact label={MESSAGES.retry} onPress={() => onRetry(message)} />
      )}
    </Row>
  );
}
