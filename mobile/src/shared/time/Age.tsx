import { Words } from '../kit/Words';
import { ageOf } from './timeWords';
import { useFromClock } from './useFromClock';

/** How long ago, kept current. */
export function Age({ at }: { at: string }) {
  return (
    <Words variant="time" tone="quiet">
      {useFromClock(now => ageOf(at, now))}
    </Words>
  );
}
