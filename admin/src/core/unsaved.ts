import { useEffect } from 'react';
import type { AroundNavHandler } from 'wouter';

/** The address of the form that has unsaved changes. */
let unsavedAt: string | undefined;

const mayLeave = () => !unsavedAt || confirm('Leave without saving your changes?');

export const askBeforeLeaving: AroundNavHandler = (navigate, to, options) => {
  if (mayLeave()) navigate(to, options);
};

// The browser's Back cannot be stopped, only undone. This listens before the router does, so the
// router never sees the other address and the form stays mounted.
addEventListener('popstate', () => {
  if (!mayLeave()) history.pushState(null, '', unsavedAt);
});

/** While `dirty`, following a link, going back or closing the tab asks first. */
export function useUnsavedWarning(dirty: boolean) {
  useEffect(() => {
    if (!dirty) return;
    const warn = (event: Event) => event.preventDefault();
    unsavedAt = location.href;
    addEventListener('beforeunload', warn);
    return () => {
      unsavedAt = undefined;
      removeEventListener('beforeunload', warn);
    };
  }, [dirty]);
}
