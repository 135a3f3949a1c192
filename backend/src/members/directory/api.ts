import type { Platform } from '../../platform/platform';

export const mountDirectory: (platform: Platform) => void = () => undefined;
