import type { FC } from 'react';

export const InviteRow: FC = () => null;
