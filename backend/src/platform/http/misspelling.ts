import { isPlainObject } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { JSONSchema } from 'zod/v4/core';

import { fieldRefusal } from '../refusal';

const LETTERS_PER_SLIP = 4;

const bare = (name: string) => name.toLowerCase().replace(/[\s_-]/g, '');
const resembles = (given: string, name: string) =>
  distance(bare(given), bare(name)) <= name.length / LETTERS_PER_SLIP;

/**
 * Unknown fields are passed over, so that a client can send back a record as it was read. But one
 * that stands in for a missing field is refused: passing over "audiance" would publish a signal.
 */
export function refuseMisspelt(body: unknown, schema: JSONSchema._JSONSchema, path = '') {
  const known = typeof schema === 'object' && schema.properties;
  if (!known || !isPlainObject(body)) return;

  const strays = Object.keys(body).filter(given => !Object.hasOwn(known, given));
  for (const [name, inner] of Object.entries(known)) {
    const field = path + name;
    const stray = !(name in body) && strays.find(given => resembles(given, name));
    if (stray) throw fieldRefusal('invalid', field, `A field is misspelt. Write it as “${name}”.`);
    refuseMisspelt(body[name], inner, `${field}.`);
  }
}
