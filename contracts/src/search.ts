import { deburr } from 'es-toolkit/string';

import { TEXT_LIMITS } from './limits';
import { textField } from './text';

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const UNSPACED = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const WORD = new RegExp(
  String.raw`([${UNSPACED}]+)|[\p{L}\p{N}](?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])*|\p{Extended_Pictographic}|${FLAG}`,
  'gu',
);
/** With what keyboards offer in their place, the Hawaiian ʻokina and the Hebrew geresh. */
const APOSTROPHES = /['’‘`´\u02bb\u02bc\u05f3]/g;
/** Breaks that one person writes and another leaves out: co-founder, Node.js, 山田 太郎. */
const SEAMS = new RegExp(
  String.raw`(\p{L})[-.\u00ad\u200c\u2010\u2011](?=\p{L})|([${UNSPACED}])[ \u3000\u30fb](?=[${UNSPACED}])`,
  'gu',
);
/** Longer words are matched on their beginning alone. */
const TERM_LENGTH = 40;

export const searchField = textField('The search', TEXT_LIMITS.search, { oneLine: true });

const HIRAGANA = /[\u3041-\u3096]/g;
const toKatakana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) + 0x60);

/**
 * Removes the differences that a search ignores: case, accents, character width, the two kana, and
 * the yeh and kaf of Persian and Arabic keyboards. Stored terms need a migration when it changes.
 */
export function foldText(text: string): string {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/ς/g, 'σ')
    .replace(HIRAGANA, toKatakana)
    .replace(/[\u06cc\u0649]/g, '\u064a')
    .replace(/\u06a9/g, '\u0643');
  return deburr(plain).normalize('NFC');
}

/** Words, or overlapping pairs of characters in scripts that are written without spaces. */
function terms(text: string): string[] {
  return [...foldText(text).matchAll(WORD)].flatMap(([word, unspaced]) => {
    if (!unspaced && word.length <= TERM_LENGTH) return word;
    const letters = Array.from(word);
    return unspaced
      ? letters.map((_, at) => letters.slice(at, at + 2).join(''))
      : [letters.slice(0, TERM_LENGTH).join('')];
  });
}

/** The terms under which a text can be found. O'Brien is found by "brien" and by "obrien". */
export function indexTerms(text: string): string[] {
  const joined = text.replace(APOSTROPHES, '');
  const spellings = new Set([text, joined, joined.replace(SEAMS, '$1$2')]);
  return [...new Set([...spellings].flatMap(terms))];
}

/** The terms of a search. A text matches when each of them begins one of its index terms. */
export function queryTerms(query: string): string[] {
  return [...new Set(terms(query.replace(APOSTROPHES, '')))];
}

/** The device's twin of the database's search. An empty search matches everything. */
export function searchMatcher(query: string): (indexed: readonly string[]) => boolean {
  const wanted = queryTerms(query);
  if (wanted.length === 0) return () => query.trim() === '';
  return indexed => wanted.every(start => indexed.some(term => term.startsWith(start)));
}
