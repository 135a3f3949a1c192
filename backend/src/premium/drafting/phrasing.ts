import type { SignalKind } from '@intro-network/contracts/signals';

import { sentencesOf } from './fitting';
import { tighten } from './tightening';

export type Voice = 'mine' | 'theirs';

const STATES: Record<SignalKind, string> = {
  workingOn: 'working on',
  needNow: 'looking for',
  openTo: 'open to',
};
const QUOTED: Record<SignalKind, string> = {
  workingOn: 'current project',
  needNow: 'current need',
  openTo: 'offer',
};

const AS_YOU = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['me', 'you'],
  ['us', 'you'],
]);

/** Text that would not read on from "working on": a whole sentence, or another script. */
const STANDS_ALONE =
  /^(?:happy|glad|keen|can|will|need|want|looking|would|who|what|how)\b|^not?(?: |$)|\b(?:I|[Ww]e)\b|\?|^[^\p{Script=Latin}\p{N}\p{Sc}]/iu;

/** As in "Photograph the receipt and get a tax return". */
const COMMAND = /^(?!\w+ing )[a-z]+ (?:the|your|an?) /i;

/** Names that often open a signal. The time zones supply the continents and most large cities. */
const NAMES = new Set([
  ...Intl.supportedValuesOf('timeZone').flatMap(zone => zone.split('/')),
  ...`African American Android Apple Arabic Asian Chinese English European French German Google
    Indian Japanese Java Kubernetes Linux Python React Rust Series Shopify Slack Spanish Stripe`.split(
    /\s+/,
  ),
]);
const DETERMINER = /^(?:An?|The|My|Our|Some|Any|\w+ing)$/;
/** After a first word, what marks it as a name: "Loam, a payroll app", "Loam: payroll", "Loam Labs". */
const AFTER_A_NAME = /^(?:, an? |:| [–—-] | [A-Z][a-z])/;

/** Drops the opening capital, unless the first word looks like a name or an acronym. */
function midSentence(phrase: string): string {
  const [, first, rest = ''] = /^([A-Z][a-z-]*)((?:[ ,:].*)?)$/.exec(phrase) ?? [];
  if (!first || NAMES.has(first)) return phrase;
  return DETERMINER.test(first) || !AFTER_A_NAME.test(rest) ? first.toLowerCase() + rest : phrase;
}

const firstSentence = (text: string) =>
  (sentencesOf(text)[0] ?? text).replace(/[.!\s]+$/, '') || text;
const firstClause = (text: string) =>
  /^.{20,}?(?=[,;:] | [–—-] | \(| (?:who|which|so that|because) )/.exec(text)?.[0] ?? text;

/**
 * A signal as a clause about its author, such as "you’re looking for a designer". When `brief`, only
 * its first clause is used.
 */
export function clauseFor(voice: Voice, kind: SignalKind, text: string, brief: boolean): string {
  const sentence = firstSentence(tighten(kind, text));
  const phrase = brief ? firstClause(sentence) : sentence;
  const mine = voice === 'mine';
  if (STANDS_ALONE.test(phrase) || COMMAND.test(phrase)) {
    return `${mine ? 'my' : 'your'} ${QUOTED[kind]} is “${phrase}”`;
  }

  const inline = midSentence(phrase);
  if (mine) return `I’m ${STATES[kind]} ${inline}`;
  return `you’re ${STATES[kind]} ${inline.replace(/\b[a-z]+\b/g, word => AS_YOU.get(word) ?? word)}`;
}
