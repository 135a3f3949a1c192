/** On the web, whatever speaks is shown in a live region, which screen readers read themselves. */
export const speak = () => undefined;
