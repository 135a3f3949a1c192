import { queryTerms } from './search';

/** English words that any two signals might share, and that say nothing of a fit. */
const FILLER = new Set(
  `a about after all also am an and any anyone anything are as at be been before but by can could do
  does find finding for from get getting good great has have help helping her his how i id if im in
  into intro intros is it its ive just know knows like look looking me more my need needs new no not
  now of on one open or our out people person right she so some somebody someone something than that
  the their them they this to up us very want wants was we were what when where which who whos will
  with work working would you your`.split(/\s+/),
);

const ENGLISH_WORD = /^[a-z]{3,}$/;
const ENDING = /(?<=.{3}[^s])(s|ing|ings)$|(?<=^..[^s])s$/;

/** A word with its plural and its -ing form, so that "engineer" meets "engineering". */
function formsOf(word: string): string[] {
  if (!ENGLISH_WORD.test(word)) return [word];
  const stem = word.replace(ENDING, '');
  return [word, stem, `${stem}s`, `${stem}ing`];
}

/**
 * The index terms by which another signal shares a word with this one. The server narrows by them
 * and the app highlights them. Lone letters and numbers are left out.
 */
export function sharedWordForms(signalText: string): string[] {
  const words = queryTerms(signalText).filter(
    word => !FILLER.has(word) && !/^(\p{Script=Latin}|\d+)$/u.test(word),
  );
  return [...new Set(words.flatMap(formsOf))].filter(form => !FILLER.has(form));
}
