import type { Platform } from '../platform/platform';

export const mountPremium: (platform: Platform) => void = () => undefined;
