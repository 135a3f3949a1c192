import type { Platform } from '../platform/platform';

export const mountSafety: (platform: Platform) => void = () => undefined;
