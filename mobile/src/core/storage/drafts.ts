import { accountStore } from './keptStore';

/** What was typed and not yet sent, by a key such as `thread:ID`. */
export const useDrafts = accountStore<{ drafts: Record<string, unknown> }>('drafts', {
  drafts: {},
});

export const readDraft = (key: string) => useDrafts.getState().drafts[key];

/** Keeps a draft. An empty or undefined one is removed. */
export function keepDraft(key: string, draft: unknown) {
  useDrafts.setState(({ drafts }) => {
    if (draft) drafts[key] = draft;
    else Reflect.deleteProperty(drafts, key);
  });
}
