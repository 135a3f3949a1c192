/** A web page cannot change the screen's brightness. */
export const holdBright = () => () => undefined;
