import type { Platform } from '../../platform/platform';

export const mountInvites: (platform: Platform) => void = () => undefined;
