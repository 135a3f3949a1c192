import type { Draft } from '@intro-network/contracts/premium';

export const WRITTEN_BY = {
  builtIn: 'Written by built-in rules, not a language model.',
  model: 'Written by this community’s own language model.',
};

export const WORDS = {
  draft: 'Draft with AI',
  drafting: 'Writing a draft. You can keep typing.',
  drafted: 'Check the draft before you send it.',
  refine: 'Refine',
  refining: 'Looking for tighter wording.',
  suggestion: 'Suggested wording',
  alreadyTight: 'No change to suggest.',
  take: 'Use this wording',
  leave: 'Keep mine',
  undo: 'Undo',
  premium: 'Premium',
  credit: ({ drafter, leftToday }: Draft) => `${WRITTEN_BY[drafter]} ${leftToday} left today.`,
};
