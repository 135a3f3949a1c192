import type { Platform } from '../../platform/platform';

export const mountAvailability: (platform: Platform) => void = () => undefined;
