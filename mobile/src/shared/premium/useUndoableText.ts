import { useEffect, useRef, useState } from 'react';

/** Replaces a field's text, and keeps what the member had typed so that they can have it back. */
export function useUndoableText(text: string, onText: (text: string) => void) {
  const [swap, setSwap] = useState<{ typed: string; offered: string }>();
  // A draft arrives later, and the member may have gone on typing.
  const latest = useRef({ text, onText });
  useEffect(() => {
    latest.current = { text, onText };
  });

  function replace(offered: string) {
    const field = latest.current;
    setSwap(last => ({ offered, typed: last?.offered === field.text ? last.typed : field.text }));
    field.onText(offered);
  }

  function undo() {
    if (swap) onText(swap.typed);
    setSwap(undefined);
  }

  return { replace, undo, replaced: swap !== undefined };
}
