/** The web build talks to the server that served it. */
export const SERVER_ORIGIN = location.origin;
