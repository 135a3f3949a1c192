import type { FC } from 'react';

export const PhotoField: FC = () => null;
