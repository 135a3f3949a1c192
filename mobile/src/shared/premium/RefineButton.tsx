import type { SignalKind } from '@intro-network/contracts/signals';
import type { FC } from 'react';

export const RefineButton: FC<{
  kind: SignalKind;
  text: string;
  onText: (text: string) => void;
}> = () => null;
