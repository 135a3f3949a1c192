import { KEYBOARD } from './support/hands';
import { playJourney } from './support/journey';
import { test } from './support/test';

test.describe('three people sign up, one asks for an intro, and the two introduced chat', () => {
  test('by touch', ({ open }) => playJourney(open));
  test('at 200% text', ({ open }) => playJourney(open, { device: { reading: { size: 2 } } }));
  test('by keyboard alone', ({ open }) => playJourney(open, { hands: KEYBOARD }));
});
