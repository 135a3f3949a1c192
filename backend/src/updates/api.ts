import type { Platform } from '../platform/platform';

export const mountUpdates: (platform: Platform) => void = () => undefined;
