import { openSettings } from 'expo-linking';

/** Opens the page where the camera can be allowed. A browser has none that a site may open. */
export const openCameraSettings: (() => Promise<void>) | undefined = openSettings;

/** A phone has its own QR decoder. */
export const loadQrDecoder = () => Promise.resolve();
