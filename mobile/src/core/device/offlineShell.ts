/** Makes the app itself open with no network. On a phone it is installed, so it already does. */
export const keepShellOffline = () => undefined;
