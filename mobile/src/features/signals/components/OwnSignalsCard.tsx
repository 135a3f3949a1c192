import type { FC, PropsWithChildren } from 'react';

export const OwnSignalsCard: FC<PropsWithChildren> = () => null;
