import { indexTerms } from '@intro-network/contracts/search';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import { SIGNAL_KINDS, type SignalKind } from '@intro-network/contracts/signals';
import { compact, intersection, maxBy } from 'es-toolkit';

import type { Drafter, MessageBrief } from './drafter';
import { fits } from './fitting';
import { clauseFor, type Voice } from './phrasing';
import { sentenceCase, tighten } from './tightening';

/** A reason to write: one of their signals, one of mine, and what follows if they share words. */
interface Angle {
  theirs: SignalKind;
  mine: SignalKind;
  link: string;
}

/** Of two that share as many words, the earlier is taken. */
const ANGLES: Angle[] = [
  { theirs: 'needNow', mine: 'openTo', link: 'so I may be able to help' },
  { theirs: 'needNow', mine: 'workingOn', link: 'so I may be able to help' },
  { theirs: 'openTo', mine: 'needNow', link: 'so I’d value your advice' },
  { theirs: 'workingOn', mine: 'needNow', link: 'so I’d value your view' },
  { theirs: 'workingOn', mine: 'workingOn', link: 'so we may have notes to compare' },
  { theirs: 'needNow', mine: 'needNow', link: 'so we could swap leads' },
  { theirs: 'openTo', mine: 'workingOn', link: 'so there may be a fit' },
];

const CLOSINGS = {
  request: 'Would you like to connect?',
  firstMessage: 'Would you have time for a short call this week?',
};

/** Words that two signals often share by chance. They are no ground for claiming a link. */
const CHANCE_WORDS = new Set(
  `first two three four five six ten hour day week month year time early small open build make take
   run book try founder customer question`
    .split(/\s+/)
    .flatMap(sharedWordForms),
);

const countShared = (mine = '', theirs = '') =>
  intersection(indexTerms(theirs), sharedWordForms(mine)).filter(word => !CHANCE_WORDS.has(word))
    .length;

/** The angle whose two signals share the most words, if any share one. */
function bestAngle({ mine, theirs }: MessageBrief): Angle | undefined {
  const shared = (angle: Angle) => countShared(mine[angle.mine], theirs[angle.theirs]);
  return maxBy(ANGLES.filter(shared), shared);
}

/** The first of these signals that the drafter was given, as a clause. */
function sayFirstOf(brief: MessageBrief, voice: Voice, kinds: SignalKind[], short: boolean) {
  for (const kind of kinds) {
    const text = brief[voice][kind];
    if (text) return clauseFor(voice, kind, text, short);
  }
  return undefined;
}

/** The draft at its fullest, then in ever shorter forms. */
function wordings(brief: MessageBrief): string[] {
  const angle = bestAngle(brief);

  function aboutThem(short: boolean) {
    const theirs = sayFirstOf(brief, 'theirs', angle ? [angle.theirs] : [...SIGNAL_KINDS], short);
    return theirs ? `I saw that ${theirs}.` : 'I’d like to hear what you’re building.';
  }
  // With no link between us, I say what I do and what I need.
  function aboutMe(short: boolean) {
    const mine = (...kinds: SignalKind[]) => sayFirstOf(brief, 'mine', kinds, short);
    const said = angle
      ? `${mine(angle.mine)}, ${angle.link}`
      : compact([mine('workingOn', 'openTo'), mine('needNow')]).join(', and ');
    return said && `${sentenceCase(said)}.`;
  }

  return [
    [aboutThem(false), aboutMe(false)],
    [aboutThem(false), aboutMe(true)],
    [aboutThem(true), aboutMe(true)],
    [aboutThem(true)],
  ].map(sentences => compact([...sentences, CLOSINGS[brief.purpose]]).join(' '));
}

/** Drafts by rule, in English, with no language model. It claims a link only where words match. */
export const builtInDrafter: Drafter = {
  kind: 'builtIn',
  message: brief => Promise.resolve(wordings(brief).find(text => fits(text, brief.limit)) ?? ''),
  refine: ({ kind, text }) => Promise.resolve(sentenceCase(tighten(kind, text))),
};
