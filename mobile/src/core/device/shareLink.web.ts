import { setStringAsync } from 'expo-clipboard';

export const HAS_SHARE_SHEET = 'share' in navigator;

const copy = async (link: string) => ((await setStringAsync(link)) ? 'copied' : 'failed');

/** A browser refuses its sheet when the tap that asked for it was too long ago. */
export function shareLink(words: string, link: string) {
  if (!HAS_SHARE_SHEET) return copy(link);
  return navigator.share({ text: words, url: link }).then(
    () => 'offered',
    ({ name }: DOMException) => (name === 'AbortError' ? 'offered' : copy(link)),
  );
}
