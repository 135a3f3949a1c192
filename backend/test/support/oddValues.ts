import fc from 'fast-check';

const STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '\u0301', '\r\n', '🏳️‍🌈', '漢字', 'İß'],
  ...["'", '\\', '%', '_', '"', "'); --", 'a:* & !(', '<->', '{a,b}', '$1', '<b>', '..'],
  ...['__proto__', 'constructor', 'null', 'NaN', '-1', '1e9', '2147483648', '9'.repeat(30)],
  ...['a'.repeat(3000), '漢'.repeat(60), `a${'\u0301'.repeat(900)}`, 'ﷺ'.repeat(60)],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['2030-02-30T00:00:00Z', `2030-01-01T00:00:00.${'1'.repeat(200)}Z`],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['+05:30', 'Etc/GMT+12', 'javascript:1', 'a\0@example.com', 'https://example.com/\0'],
];
const NUMBERS = [0, -1, 0.5, 32_768, 2 ** 31 - 1, 2 ** 31, 2.6e14, 9e15, 2 ** 53, 1e308];

/** Values that have broken parsers, SQL and dates elsewhere, and arbitrary ones. */
export const oddValue = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...STRINGS) },
  { weight: 3, arbitrary: fc.constantFrom(...NUMBERS) },
  { weight: 2, arbitrary: fc.constantFrom(undefined, null, true, [], {}, [null], { toString: 1 }) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const isNest = value => typeof value === 'object' && value !== null;

/** Every copy of `value` that has `odd` in one place, the whole included. */
export function withOddPart(value, odd) {
  const inner = Object.entries(isNest(value) ? value : {}).flatMap(([key, part]) =>
    withOddPart(part, odd).map(changed =>
      Object.assign(structuredClone(value), { [key]: changed }),
    ),
  );
  return [...inner, odd];
}
