import { useEffect } from 'react';

import { confirmation } from '../core/queries';
import { useStore } from '../core/store';

const SHOWN_FOR = 8000;

export function Confirmation() {
  const text = useStore(confirmation);
  useEffect(() => {
    const timer = setTimeout(() => confirmation.set(''), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [text]);

  return <div role="status">{text && <p className="confirmation">{text}</p>}</div>;
}
