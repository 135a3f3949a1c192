const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const STEERING = /[\u202a-\u202e\u2066-\u2069]/;
const ISOLATED = /\u2068[^\u2069]*\u2069/g;

/** Text runs the way its first letter does. */
export function runsRightToLeft(text: string): boolean {
  if (!RIGHT_TO_LEFT.test(text)) return false;
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text.replace(ISOLATED, ''))?.[0] ?? '');
}

/** Wraps a member's words for use inside our sentence, so that their direction stays their own. */
export const isolate = (words: string) =>
  RIGHT_TO_LEFT.test(words) || STEERING.test(words)
    ? `\u2068${words.replace(/[\u2066-\u2069]/g, '')}\u2069`
    : words;
