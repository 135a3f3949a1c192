import { UNITS_PER_CHARACTER } from '@intro-network/contracts/limits';
import { cleanText, textField } from '@intro-network/contracts/text';

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });
const TITLE = /^(dr|prof|mr|mrs|ms|miss|mx|sir|rev)\.?$|^.{1,2}\.$/i;

/** To the segmenter, "Dr. Patel" is two sentences. */
const ENDS_IN_A_SHORT_FORM = /\b(?:Dr|Prof|Mr|Mrs|Ms|St|Mt|vs|e\.g|i\.e|U\.[SK])\. $/;

export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  for (const { segment } of SENTENCES.segment(text)) {
    const begun = ENDS_IN_A_SHORT_FORM.test(sentences.at(-1) ?? '') ? sentences.pop() : '';
    sentences.push(`${begun}${segment}`);
  }
  return sentences;
}

export const fits = (text: string, limit: number) =>
  textField('The draft', limit).safeParse(text).success;

/** As many whole sentences as a field of this limit takes. Empty when it takes none. */
export function fitTo(written: string, limit: number): string {
  // Anything beyond twice the storage cap cannot be in the result, and is not worth segmenting.
  const start = written.trim().slice(0, 2 * limit * UNITS_PER_CHARACTER);
  let kept = '';
  for (const sentence of sentencesOf(start)) {
    if (!fits(kept + sentence, limit)) break;
    kept += sentence;
  }
  return cleanText(kept);
}

/** Added after drafting, so that the name never reaches a drafter. */
export function greetingFor(name: string): string {
  const called = name.split(/[\s,]+/).find(word => /^\p{L}/u.test(word) && !TITLE.test(word));
  return called ? `Hi ${called},` : 'Hi,';
}
