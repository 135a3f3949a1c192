/** Long enough for any browser to have started the download. */
const KEEP_MS = 60_000;

export function saveJson(name: string, json: string) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return Promise.resolve();
}

/** The page keeps no copy of a download. */
export const forgetSavedJson = () => undefined;
