import { debounce } from 'es-toolkit';
import { useMemo } from 'react';

import { Field } from './Field';

const PAUSE = 250;

export function SearchField({ label, onSearch }: { label: string; onSearch: (q: string) => void }) {
  const search = useMemo(() => debounce(onSearch, PAUSE), [onSearch]);
  return (
    <Field label={label}>
      {control => (
        <input
          {...control}
          type="search"
          onChange={({ target }) => search(target.value.trim())}
          // Inside a form, Enter would otherwise save it.
          onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
        />
      )}
    </Field>
  );
}
