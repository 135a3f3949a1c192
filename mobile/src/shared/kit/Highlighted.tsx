import { foldText, indexTerms } from '@intro-network/contracts/search';

import { Span, Words, type WordsProps } from './Words';

const UNSPACED = String.raw`[\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af]`;
const LETTERS = String.raw`(?:(?!${UNSPACED})[\p{L}\p{N}\p{M}])+`;
/** Words, "co-founder" being one, and single characters in scripts that are written without spaces. */
const PIECES = new RegExp(`(${UNSPACED}|${LETTERS}(?:['’.-]${LETTERS})*)`, 'u');

interface Props extends Omit<WordsProps, 'children'> {
  text: string;
  /** Folded word beginnings, as `queryTerms` gives them. */
  terms?: readonly string[];
}

/** Text with the words that begin with one of `terms` marked. */
export function Highlighted({ text, terms, ...props }: Props) {
  if (!terms?.length) return <Words {...props}>{text}</Words>;

  // Splitting on a captured group leaves the words at the odd places.
  const pieces = text.split(PIECES);
  const begins = (words: string) =>
    indexTerms(words).some(found => terms.some(term => found.startsWith(term)));
  const pairsWith = (at: number, step: 2 | -2) => {
    const pair = pieces
      .slice(Math.max(Math.min(at, at + step), 0), Math.max(at, at + step) + 1)
      .join('');
    return pair.length === 2 && terms.includes(foldText(pair));
  };
  const matches = (piece: string, at: number) =>
    at % 2 === 1 && (begins(piece) || pairsWith(at, 2) || pairsWith(at, -2));

  return (
    <Words plainText={text} {...props}>
      {pieces.map((piece, at) =>
        matches(piece, at) ? (
          <Span key={at} look="marked" testID="marked">
            {piece}
          </Span>
        ) : (
          piece
        ),
      )}
    </Words>
  );
}
