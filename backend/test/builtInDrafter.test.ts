import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { countCharacters } from '@intro-network/contracts/text';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { builtInDrafter } from '../src/premium/drafting/builtInDrafter';
import { greetingFor } from '../src/premium/drafting/fitting';

const write = (mine, theirs, rest) =>
  builtInDrafter.message({ purpose: 'request', limit: 290, mine, theirs, ...rest });

describe('a message', () => {
  it('offers help where their need meets my signals, and speaks to them', async () => {
    const mine = { workingOn: 'Soil sensors', openTo: 'Reviewing pitch decks' };
    const theirs = {
      workingOn: 'Payroll',
      needNow: 'Looking for someone to review my pitch deck.',
    };
    expect(await write(mine, theirs)).toBe(
      'I saw that you’re looking for someone to review your pitch deck. I’m open to reviewing ' +
        'pitch decks, so I may be able to help. Would you like to connect?',
    );
  });

  it('claims no link where there is none, and keeps the capitals of names', async () => {
    const mine = { workingOn: 'Soil sensors', needNow: 'Berlin investors' };
    const theirs = { workingOn: 'Loam, a payroll app. We launch in May!' };
    expect(await write(mine, theirs, { purpose: 'firstMessage' })).toBe(
      'I saw that you’re working on Loam, a payroll app. I’m working on soil sensors, and I’m ' +
        'looking for Berlin investors. Would you have time for a short call this week?',
    );
  });

  it('quotes a signal that would not read on from its label', async () => {
    expect(await write({}, { workingOn: '土壌センサーの開発' })).toContain('“土壌センサーの開発”');
    expect(await write({}, { needNow: 'Who knows a lawyer?' })).toContain('“Who knows a lawyer?”');
    expect(await write({}, { needNow: 'Not sure yet' })).toContain('“Not sure yet”');
  });

  it('neither cuts at a title nor greets one', async () => {
    expect(await write({}, { workingOn: 'An app for Dr. Patel. Soon!' })).toContain(
      'Dr. Patel. Would',
    );
    expect(['🚀 Sam Roe', 'Miss Sam Roe'].map(greetingFor)).toEqual(['Hi Sam,', 'Hi Sam,']);
  });

  it('takes no chance word for a link', async () => {
    const draft = await write(
      { workingOn: 'A tax return each year' },
      { needNow: 'Years of data' },
    );
    expect(draft).not.toContain(', so ');
  });

  it('is written, and fits, whatever the signals', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 140, size: 'max' }),
      fc.lorem({ maxCount: 40 }).map(words => words.slice(0, 140)),
    );
    const signals = fc.dictionary(fc.constantFrom(...SIGNAL_KINDS), text);
    const limit = 300 - countCharacters(greetingFor('N'.repeat(60))) - 1;
    await fc.assert(
      fc.asyncProperty(signals, signals, async (mine, theirs) => {
        const draft = await write(mine, theirs, { limit });
        expect(draft).toMatch(/connect\?$/);
        expect(countCharacters(draft)).toBeLessThanOrEqual(limit);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

it.each([
  ['workingOn', "I'm currently building a marketplace for labs.", 'A marketplace for labs'],
  ['workingOn', 'Building materials from hemp', 'Building materials from hemp'],
  ['needNow', 'We really need two  pilot customers right now!!', 'Two pilot customers'],
  ['needNow', 'looking for someone who is able to sell', 'Someone who can sell'],
  ['needNow', 'An actually good designer', 'An actually good designer'],
  ['openTo', 'open to basically anything in order to learn, etc.', 'Anything to learn'],
  ['openTo', 'iOS contract work', 'iOS contract work'],
  ['openTo', 'Really!', 'Really!'],
  ['needNow', 'Need for a designer', 'A designer'],
  ['workingOn', 'A shop for Really Good Coffee', 'A shop for Really Good Coffee'],
  ['workingOn', 'https://loam.example', 'https://loam.example'],
])('tightens %s “%s” to “%s”', async (kind, text, tight) => {
  expect(await builtInDrafter.refine({ kind, text, limit: 140 })).toBe(tight);
});
