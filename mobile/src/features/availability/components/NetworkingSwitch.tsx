import type { FC } from 'react';

export const NetworkingSwitch: FC = () => null;
