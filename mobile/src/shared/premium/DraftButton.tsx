import type { FC } from 'react';

export const DraftButton: FC<{
  memberId: string;
  text: string;
  onText: (text: string) => void;
}> = () => null;
