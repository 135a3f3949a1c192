import type { Platform } from '../platform/platform';

export const mountEvents: (platform: Platform) => void = () => undefined;
