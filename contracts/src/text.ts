import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import { UNITS_PER_CHARACTER } from './limits';

const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** The form in which every text is counted and stored. Text with nothing visible is empty. */
export function cleanText(typed: string): string {
  return VISIBLE.test(typed) ? typed.replace(/\r\n?/g, '\n').trim().normalize('NFC') : '';
}

/** Counts what a person sees as characters: a flag or an accented letter is one. */
export function countCharacters(typed: string): number {
  return countGraphemes(cleanText(typed));
}

/** The first `kept` characters of a text, and an ellipsis if there were more. */
export function shorten(text: string, kept: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === kept) return `${characters.join('').trimEnd()}…`;
    characters.push(character);
  }
  return text;
}

/** A string that the database can hold. `label` names the field in messages. */
export function storableString(label: string) {
  return z
    .string({ error: ({ input }) => `${label} ${input == null ? 'is missing' : 'must be text'}.` })
    .refine(typed => !UNSTORABLE.test(typed), {
      error: `${label} has a character that cannot be saved. Remove it and try again.`,
      abort: true,
    });
}

interface TextRules {
  /** The message for an empty field. Without it the field may be empty. */
  whenEmpty?: string;
  /** Folds runs of spaces and line breaks into one space. */
  oneLine?: boolean;
}

/** A member's text: cleaned, then refused (never cut) when it is too long. */
export function textField(label: string, limit: number, { whenEmpty, oneLine }: TextRules = {}) {
  return storableString(label)
    .refine(typed => typed.trim().length <= limit * UNITS_PER_CHARACTER, {
      error: `${label} is too long. The limit is ${limit} characters.`,
      abort: true,
    })
    .overwrite(typed => cleanText(oneLine ? typed.replace(/\s+/g, ' ') : typed))
    .superRefine((text, context) => {
      const excess = text.length > limit ? countGraphemes(text) - limit : 0;
      if (excess > 0) {
        context.addIssue(`${label} is too long. The limit is ${limit} characters: cut ${excess}.`);
      }
      if (whenEmpty && !text) context.addIssue(whenEmpty);
    })
    .describe(`At most ${limit} characters (graphemes).`);
}
