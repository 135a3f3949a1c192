import { messageText } from '@intro-network/contracts/chat';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { type ComponentRef, useRef, useState } from 'react';
import { View } from 'react-native';

import { keepThreadDraft, readThreadDraft, useThreadDraft } from '@core/storage/threadDraft';
import { Button } from '@shared/kit/Button';
import { Field } from '@shared/kit/Field';
import { Stack } from '@shared/kit/Layout';
import { DraftButton } from '@shared/premium/DraftButton';
import { useLook } from '@theme/look';

import { MESSAGES } from '../wording';
import { useStyles } from './ThreadView.styles';

/** The count of characters appears only as the limit comes near. */
const COUNT_FROM = TEXT_LIMITS.message - 200;
const PINNED_LINES = 5;

interface Props {
  memberId: string;
  /** Whether this would be the conversation's first message. */
  isFirst: boolean;
  onSend: (text: string) => void;
}

export function Composer({ memberId, isFirst, onSend }: Props) {
  const styles = useStyles();
  const { stacked } = useLook();
  const input = useRef<ComponentRef<typeof Field>>(null);
  const draft = useThreadDraft(memberId);
  const [error, setError] = useState<string>();

  function write(text: string) {
    keepThreadDraft(memberId, text);
    setError(undefined);
  }

  function send() {
    const checked = messageText.safeParse(readThreadDraft(memberId));
    input.current?.focus();
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    onSend(checked.data);
    write('');
  }

  const sendButton = <Button compact={!stacked} label={MESSAGES.send} onPress={send} />;
  return (
    <Stack gap="sm">
      {isFirst && <DraftButton memberId={memberId} text={draft} onText={write} />}
      <Field
        ref={input}
        label={MESSAGES.field}
        labelHidden={!stacked}
        placeholder={stacked ? undefined : MESSAGES.field}
        shape="paragraph"
        lines={1}
        maxLines={stacked ? undefined : PINNED_LINES}
        value={draft}
        onChangeText={write}
        limit={draft.length > COUNT_FROM ? TEXT_LIMITS.message : undefined}
        error={error}
        trailing={!stacked && <View style={styles.send}>{sendButton}</View>}
      />
      {stacked && sendButton}
    </Stack>
  );
}
