import type { Platform } from '../platform/platform';

export const mountAccountSettings: (platform: Platform) => void = () => undefined;
