import type { FC } from 'react';

export const ViewersTeaser: FC = () => null;
