import { keepDraft, readDraft, useDrafts } from './drafts';

const keyOf = (memberId = '') => `thread:${memberId}`;
const asText = (draft: unknown) => (typeof draft === 'string' ? draft : '');

export const useThreadDraft = (memberId: string | undefined) =>
  useDrafts(({ drafts }) => asText(drafts[keyOf(memberId)]));

export const readThreadDraft = (memberId: string) => asText(readDraft(keyOf(memberId)));
export const keepThreadDraft = (memberId: string, text: string) => keepDraft(keyOf(memberId), text);

/** Puts a paragraph under what is already typed, unless it is there, and leaves room to go on. */
export function addToThreadDraft(memberId: string, paragraph: string) {
  const draft = readThreadDraft(memberId);
  if (draft.includes(paragraph)) return;
  keepThreadDraft(memberId, `${draft.trimEnd()}\n\n${paragraph}\n\n`.trimStart());
}
