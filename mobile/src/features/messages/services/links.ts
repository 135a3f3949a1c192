import { tokenize } from 'linkifyjs';
import { Linking } from 'react-native';

import { showFailure } from '@shared/kit/toasts';

export interface Piece {
  text: string;
  href?: string;
}

/** A text in pieces, of which only http and https addresses have an `href`. */
export const piecesOf = (text: string): Piece[] =>
  tokenize(text).map(token => {
    const href = token.t === 'url' ? token.toHref('https') : '';
    return { text: token.toString(), href: /^https?:\/\//i.test(href) ? href : undefined };
  });

export const followLink = (href: string) => void Linking.openURL(href).catch(showFailure);
