import { USUAL_READING } from '@theme/reading';

import { deviceStore } from './keptStore';

/** They belong to the device, so they apply before sign-in and outlast sign-out. */
export const useReadingChoices = deviceStore('reading', USUAL_READING);
