import { UNITS_PER_CHARACTER } from '@intro-network/contracts/limits';
import { cleanText, textField } from '@intro-network/contracts/text';

const SENTENCES = new Intl.Segmenter('en', { granularity: 'sentence' });
const TITLE = /^(dr|prof|mr|mrs|ms|mx|sir|rev)\.?$|^.{1,2}\.$/i;

export const sentencesOf = (text: string) =>
  Array.from(SENTENCES.segment(text), ({ segment }) => segment);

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
  const called = name.split(/[\s,]+/).find(word => word && !TITLE.test(word));
  return called ? `Hi ${called},` : 'Hi,';
}
