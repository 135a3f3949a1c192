import { type ComponentProps, lazy, Suspense } from 'react';

import type { SheetPanel } from './SheetPanel';

// Sheets alone need the animation and gesture libraries, a quarter of the app's script. They load
// just after the first screen, so that a sheet still opens once the network has gone.
const load = () => import('./SheetPanel').then(({ SheetPanel }) => ({ default: SheetPanel }));
setTimeout(() => void load().catch(() => undefined), 1000);

const Panel = lazy(load);

export const Sheet = (props: ComponentProps<typeof SheetPanel>) => (
  <Suspense>
    <Panel {...props} />
  </Suspense>
);
