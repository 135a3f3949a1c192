import type { Platform } from '../../platform/platform';

export const mountPhotos: (platform: Platform) => void = () => undefined;
