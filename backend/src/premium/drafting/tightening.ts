import type { SignalKind } from '@intro-network/contracts/signals';

const SPEAKER = String.raw`(?:(?:i|we)(?: am| are|['’]?m|['’]re|['’]d| would)? )?`;
const HEDGES = String.raw`(?:(?:currently|now|still|always|mainly|mostly|also|just|urgently|very) )*`;
const opening = (verbs: string) =>
  new RegExp(
    `^(?:(?:right now|at the moment|currently),? )?${SPEAKER}${HEDGES}(?:${verbs}):? `,
    'i',
  );

/** Openings that only repeat the signal's label. */
const LEAD_INS: Record<SignalKind, RegExp> = {
  workingOn: opening(
    'working on|focus(?:ed|ing) on|(?:building|making|developing|creating)(?= (?:an?|the|my|our) )',
  ),
  needNow: opening(
    '(?:looking|searching) for|seeking|in need of|could use|need(?! to )(?: for)?|want(?! to )',
  ),
  openTo: opening('open (?:to|for)|interested in|up for|available for'),
};

/** Words that add nothing. One that follows "a" or "an" stays, since the article depends on it. */
const FILLER =
  /(?<!\b(?:an?|not) )(?<![\p{L}\p{N}-])(?:basically|essentially|actually|really|literally|honestly|hopefully|currently|(?:right now|at the moment)(?=[,.!]|$))(?![\p{L}\p{N}-]),?/giu;

/** As in "a deck for Really Good Coffee". */
const unlessInAName = (word: string, at: number) =>
  at > 0 && /^[A-Z][a-z]/.test(word) ? word : '';

const PLAINER: [RegExp, string][] = [
  [/\bin order to\b/gi, 'to'],
  [/\b(?:is|are) able to\b/gi, 'can'],
  [/\bdue to the fact that\b/gi, 'because'],
  [/\b(?:with regards? to|in relation to)\b/gi, 'about'],
  [/\bon a regular basis\b/gi, 'regularly'],
  [/\b(?:some (?:kind|sort) of) (?=[b-df-gj-np-tv-z])/g, 'a '],
  [/\butili[sz](e|es|ed|ing)\b/gi, 'us$1'],
  [/,? (?:etc|and so on|and stuff)\.?$/i, ''],
];

const tidy = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;.!?](?: |$))/g, '')
    .replace(/^[, ]+|[,.! ]+$/g, '');

/** A signal without its lead-in, filler or closing stop. Its case is left as written. */
export function tighten(kind: SignalKind, text: string): string {
  const lean = tidy(tidy(text).replace(FILLER, unlessInAName)).replace(LEAD_INS[kind], '');
  const plain = PLAINER.reduce((so, [wordy, short]) => so.replace(wordy, short), lean);
  return tidy(plain) || text;
}

/** Capitalises a plain first word. One such as "iOS" or "example.org" is left alone. */
export const sentenceCase = (text: string) =>
  text.replace(/^\p{Ll}(?=[\p{Ll}'’-]*[,:]?(?: |$))/u, letter => letter.toUpperCase());
