import { readFileSync } from 'node:fs';

import type { RulesSection } from '@intro-network/contracts/accountSettings';
import { cleanText } from '@intro-network/contracts/text';

import { SetupError } from '../platform/refusal';
import { STANDARD_RULES } from './standardRules';

/** Ends every version of the page: members cannot turn it off, so they must be told. */
const PROFILE_VIEWS: RulesSection = {
  heading: 'Profile views',
  paragraphs: [
    'Premium members can see who viewed their profile. When you open someone’s profile, they may learn that you did, and when.',
  ],
};

const HEADING = /^#+\s+(.+)$/;
const BEFORE_LIST_ITEM = /\n(?=\s*(?:[-*•]|\d+[.)])\s)/g;

/** A line that starts with `#` is a heading. A blank line or a list item starts a paragraph. */
function parseRules(text: string): RulesSection[] {
  return cleanText(text)
    .split(/^(?=#+\s)/m)
    .map(section => {
      const [first = '', ...rest] = section.split('\n');
      const heading = HEADING.exec(first)?.[1]?.trim() ?? null;
      const paragraphs = (heading ? rest.join('\n') : section)
        .replace(BEFORE_LIST_ITEM, '\n\n')
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
        .filter(Boolean);
      return { heading, paragraphs };
    });
}

function readRulesFile(path: string): string {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (fault) {
    throw new SetupError(`RULES_FILE: cannot be read as UTF-8 text. ${(fault as Error).message}`);
  }
  if (!cleanText(text)) throw new SetupError(`RULES_FILE: ${path} is empty.`);
  return text;
}

export const loadRules = (file: string | undefined): RulesSection[] => [
  ...parseRules(file ? readRulesFile(file) : STANDARD_RULES),
  PROFILE_VIEWS,
];
