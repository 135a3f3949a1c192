import type { Platform } from '../platform/platform';

export const mountNotes: (platform: Platform) => void = () => undefined;
