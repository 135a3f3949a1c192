import { memo } from 'react';

import { Icon } from './Icon';
import { Words } from './Words';

interface Props {
  name: string;
  width: number;
}

/** Up to two initials, sized to a disc of this width. Wide scripts get one, and no name a figure. */
export const Initials = memo(function Initials({ name, width }: Props) {
  const words = name.replace(/\(.*?\)/g, '').match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];
  const [first, last] = [words[0], words.slice(1).at(-1)].map(word => Array.from(word ?? '')[0]);
  if (!first) return <Icon name="person" tone="action" size={width / 2} maxScale={1} />;

  const fontSize = Math.round(width * 0.38);
  const cased = first.toLowerCase() !== first.toUpperCase();
  return (
    <Words
      tone="action"
      strong
      centred
      style={{ fontSize, lineHeight: fontSize * 1.3, letterSpacing: 0 }}>
      {(cased ? first + (last ?? '') : first).toUpperCase()}
    </Words>
  );
});
