/** Whether a list stays exactly still by itself when rows are added above. A phone's does. */
export const LISTS_HOLD_STILL: boolean = true;
