import type { ReactNode } from 'react';

import { Failure } from './Failure';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** A read's data once it is there, with its loading and failed states. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  return (
    <>
      {error && (
        <div className="row">
          <Failure error={error} />
          <button type="button" onClick={() => void refetch()}>
            Try again
          </button>
        </div>
      )}
      {data === undefined ? !error && <p className="empty">Loading…</p> : children(data)}
    </>
  );
}
