/** In a browser, FlashList loses part of a correction that takes several passes. */
export const LISTS_HOLD_STILL = false;
