/** Reports the keys that another copy of the app changes. A phone runs only one. */
export const watchOtherTabs: (changed: (key: string) => void) => void = () => undefined;
