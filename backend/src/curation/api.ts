import type { Platform } from '../platform/platform';

export const mountCuration: (platform: Platform) => void = () => undefined;
