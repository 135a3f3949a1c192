import { useEffect } from 'react';
import type { AroundNavHandler } from 'wouter';

let unsaved = false;

export const askBeforeLeaving: AroundNavHandler = (navigate, to, options) => {
  if (!unsaved || confirm('Leave without saving your changes?')) navigate(to, options);
};

/** While `dirty`, following a link or closing the tab asks first. */
export function useUnsavedWarning(dirty: boolean) {
  useEffect(() => {
    if (!dirty) return;
    const warn = (event: Event) => event.preventDefault();
    unsaved = true;
    addEventListener('beforeunload', warn);
    return () => {
      unsaved = false;
      removeEventListener('beforeunload', warn);
    };
  }, [dirty]);
}
