import { describe, expect, it } from 'vitest';

import { PALETTES, PLAIN_GROUNDS, TINTED_TONES } from '../src/palette';

/** Relative luminance and contrast as WCAG 2.2 defines them. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = [...PLAIN_GROUNDS, ...TINTED_TONES.map(tone => `${tone}Ground`)];
const textPairs = [
  ...['text', 'quiet', 'action', ...TINTED_TONES].flatMap(tone => grounds.map(on => [tone, on])),
  ['onAction', 'action'],
  ['onHighlight', 'highlight'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#DC582A')).toBeCloseTo(3.8, 1);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_, colours) => {
  const below = (least, pairs) =>
    pairs.filter(([ink, ground]) => contrast(colours[ink], colours[ground]) < least);

  it('has at least 7:1 for every text on every ground', () => {
    expect(below(7, textPairs)).toEqual([]);
  });

  it('has at least 3:1 for field borders', () => {
    expect(
      below(
        3,
        PLAIN_GROUNDS.map(ground => ['border', ground]),
      ),
    ).toEqual([]);
  });
});
