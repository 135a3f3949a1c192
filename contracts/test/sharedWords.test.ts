import { expect, it } from 'vitest';

import { indexTerms } from '../src/search';
import { sharedWordForms } from '../src/sharedWords';

const share = (signal, other) =>
  indexTerms(other).some(term => sharedWordForms(signal).includes(term));

it.each([
  ['A firmware engineer', 'FIRMWARE reviews'],
  ['A firmware engineer', 'Engineering for hire'],
  ['Soil sensors', 'A sensor for boats'],
  ['Marketing advice', 'Two-sided markets'],
  ['A café to test in', 'Running a cafe'],
  ['Help with AI', 'AI for clinics'],
  ['Mobile apps', 'An app for nurses'],
  ['需要硬件工程师', '我是工程师'],
])('“%s” shares a word with “%s”', (signal, other) => expect(share(signal, other)).toBe(true));

it.each([
  ['Someone who can help with a launch', 'Help for someone with a thesis'],
  ['Help with AI', 'Aid for airlines'],
  ['2 pilots', '2 coffees'],
  ['Press contacts', 'A pre-seed round'],
])('“%s” shares none with “%s”', (signal, other) => expect(share(signal, other)).toBe(false));
