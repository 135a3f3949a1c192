/** Keeps the layout and scroll position, but takes the screen out of the keyboard's path. */
export const OFF_STAGE = { visibility: 'hidden' };
