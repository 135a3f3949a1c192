import type { TintedTone } from '@intro-network/contracts/palette';
import { memo, type PropsWithChildren, useEffect } from 'react';

import { speak } from '@core/device/speak';
import { useLook } from '@theme/look';

import { Icon, type IconName } from './Icon';
import { Card, Row } from './Layout';
import { Words } from './Words';

const ICONS: Partial<Record<TintedTone, IconName>> = {
  error: 'alert-circle',
  success: 'checkmark-circle',
  premium: 'sparkles',
};

interface Props {
  message: string;
  tone?: TintedTone;
  icon?: IconName;
}

/** A message that stays in place. Its children are its buttons. An error is read out at once. */
export function Notice({ message, tone = 'workingOn', icon, children }: PropsWithChildren<Props>) {
  const isError = tone === 'error';
  useEffect(() => {
    if (isError) speak(message);
  }, [isError, message]);

  return (
    <Card tone={tone} gap="sm">
      <Row overflow="stack" role={isError ? 'alert' : undefined}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
        <Words variant="label" tone={tone}>
          {message}
        </Words>
      </Row>
      {children && <Row>{children}</Row>}
    </Card>
  );
}

interface MarkProps {
  label: string;
  icon: IconName;
  tone: TintedTone | 'quiet';
}

/** A small labelled mark, such as "Available now" or "Pending". */
export const Mark = memo(function Mark({ label, icon, tone }: MarkProps) {
  // Large words stay beside the icon if they fit there, and otherwise have the full width below it.
  const overflow = useLook().stacked ? 'wrap' : 'stack';
  return (
    <Row gap="xs" overflow={overflow}>
      <Icon name={icon} tone={tone} size={16} />
      <Words variant="label" tone={tone} strong>
        {label}
      </Words>
    </Row>
  );
});
