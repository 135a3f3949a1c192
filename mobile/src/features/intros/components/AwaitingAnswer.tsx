import type { FC } from 'react';

export const AwaitingAnswer: FC = () => null;
