import type { Platform } from '../platform/platform';

export const mountIntroductions: (platform: Platform) => void = () => undefined;
